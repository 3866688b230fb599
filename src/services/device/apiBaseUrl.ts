import {NativeModules} from 'react-native';

const DEBUG_API_PORT = 8000;

/** Returns the host that served the bundle; an embedded bundle has none. */
function getMetroHost(): string {
  const {scriptURL} = NativeModules.SourceCode.getConstants();
  return /^https?:\/\/([^:/]+)/.exec(scriptURL)?.[1] ?? 'localhost';
}

/** Returns the API on Metro's host in a debug build, otherwise `releaseUrl`, which must be HTTPS. */
export function resolveApiBaseUrl(
  releaseUrl: string,
  isDebugBuild: boolean,
): string {
  if (isDebugBuild) {
    return `http://${getMetroHost()}:${DEBUG_API_PORT}`;
  }
  if (!/^https:\/\/[^/]/.test(releaseUrl)) {
    throw new Error(
      `apiBaseUrl in app.json must be an https:// URL; received "${releaseUrl}".`,
    );
  }
  return releaseUrl.replace(/\/$/, '');
}
