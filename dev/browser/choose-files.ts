type FileInputOptions = Partial<Pick<HTMLInputElement, 'accept' | 'capture' | 'multiple'>>;

/** Opens the browser's file chooser. Resolves to an empty array on cancellation. */
export async function chooseFiles(options: FileInputOptions = {}): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, options, { type: 'file', hidden: true });
  // A detached input can be garbage collected while its chooser is open.
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  return Array.from(input.files ?? []);
}
