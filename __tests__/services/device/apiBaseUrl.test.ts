import {NativeModules} from 'react-native';
import {apiBaseUrl} from '../../../app.json';
import {resolveApiBaseUrl} from '../../../src/services/device/apiBaseUrl';

describe('in a debug build', () => {
  it.each([
    [
      'http://10.0.2.2:8081/index.bundle?platform=android',
      'http://10.0.2.2:8000',
    ],
    [
      'http://laptop.local:8081/index.bundle?platform=ios',
      'http://laptop.local:8000',
    ],
    ['file:///Stackhand.app/main.jsbundle', 'http://localhost:8000'],
  ])('resolves the bundle URL %s to %s', (scriptURL, expected) => {
    jest
      .spyOn(NativeModules.SourceCode, 'getConstants')
      .mockReturnValue({scriptURL});

    expect(resolveApiBaseUrl(apiBaseUrl, true)).toBe(expected);
  });
});

describe('in a release build', () => {
  it('accepts the URL in app.json', () => {
    expect(() => resolveApiBaseUrl(apiBaseUrl, false)).not.toThrow();
  });

  it('removes a trailing slash', () => {
    expect(resolveApiBaseUrl('https://example.org/api/', false)).toBe(
      'https://example.org/api',
    );
  });

  it.each(['http://example.org', 'example.org', 'https://', ''])(
    'rejects "%s"',
    url => {
      expect(() => resolveApiBaseUrl(url, false)).toThrow(
        'must be an https:// URL',
      );
    },
  );
});
