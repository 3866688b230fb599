import {type Context, useContext} from 'react';

export function useRequiredContext<T>(
  context: Context<T | undefined>,
  providerName: string,
): T {
  const value = useContext(context);
  if (value === undefined) {
    throw new Error(
      `The calling component must be a descendant of ${providerName}.`,
    );
  }
  return value;
}
