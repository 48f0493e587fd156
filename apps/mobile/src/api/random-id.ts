/** A UUID that tells things apart and guards nothing. Browsers offer `randomUUID` only over https, which `--lan` lacks. */
export function looseUuid(): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => Math.floor(Math.random() * 16).toString(16));
}
