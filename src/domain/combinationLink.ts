const LINK_PATTERN =
  /^(?:https?:\/\/[^/?#\s]+\/c|wetside:\/\/combinations)\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\/?(?:[?#].*)?$/i;

/** Returns the address of a shared or catalogue record's web page. */
export function buildCombinationLink(serverUrl: string, id: string): string {
  return `${serverUrl}/c/${id}`;
}

/**
 * Returns the id in `https://HOST/c/<id>` or `wetside://combinations/<id>`.
 * The host is ignored: a record is only ever requested from the app's server.
 */
export function parseCombinationLink(url: string): string | undefined {
  return LINK_PATTERN.exec(url)?.[1]?.toLowerCase();
}
