const dateFormat = new Intl.DateTimeFormat('en-US', {
  year: 'numeric',
  month: 'long',
  day: 'numeric',
});

/** Returns the local date of an ISO 8601 `timestamp`: "June 1, 2026". */
export function formatDate(timestamp: string): string {
  return dateFormat.format(new Date(timestamp));
}

/** Returns "5 min", "2 hr" or "2 hr 10 min". */
export function formatMinutes(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} hr` : `${hours} hr ${minutes} min`;
}
