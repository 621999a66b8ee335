/** Splits the value of a `Cookie` request header. A cookie's value can contain "=". */
export function parseCookieHeader(header: string): Array<{ name: string; value: string }> {
  return header
    .split('; ')
    .filter(pair => pair.includes('='))
    .map(pair => {
      const separatorIndex = pair.indexOf('=');
      return { name: pair.slice(0, separatorIndex), value: pair.slice(separatorIndex + 1) };
    });
}
