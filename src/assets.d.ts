declare module '*.webp' {
  const moduleId: number;
  export default moduleId;
}
