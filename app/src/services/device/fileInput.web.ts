/** Opens the browser's file chooser. Null if the user closes it. */
export function chooseFile(accept: string, capture?: 'environment'): Promise<File | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {type: 'file', accept});
    if (capture) {
      input.setAttribute('capture', capture);
    }
    input.onchange = input.oncancel = () => resolve(input.files?.[0] ?? null);
    input.click();
  });
}
