export function pickFiles(options: { accept: string; multiple?: boolean }, onPicked: (files: File[]) => void): void {
    const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
    input.addEventListener('change', () => input.files?.length && onPicked([...input.files]));
    input.click();
}
