import { useErrorToast } from './useErrorToast';
import { useServices } from './useServices';

/** A URL from Valve is untrusted, and another scheme could launch any app. */
export function isWebUrl(url: string): boolean {
  return /^https?:\/\//i.test(url);
}

export function useLinkOpener(): (url: string) => void {
  const { links } = useServices();
  const showError = useErrorToast();
  return url => {
    links.openUrl(url).catch(showError);
  };
}
