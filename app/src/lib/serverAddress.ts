/** The origin of an address as people type or paste it, or null. HTTPS unless it says otherwise. */
export function originOf(typed: string): string | null {
  const [, scheme = 'https', host] =
    /^(?:(https?):\/\/)?([\w.-]+(?::\d{1,5})?|\[[\da-f:]+\](?::\d{1,5})?)(?:[/?#].*)?$/i.exec(
      typed.trim(),
    ) ?? [];
  return host ? `${scheme}://${host}`.toLowerCase() : null;
}
