import { useErrorToast } from './useErrorToast';
import { useServices } from './useServices';

export function useLinkOpener(): (url: string) => void {
  const { links } = useServices();
  const showError = useErrorToast();
  return url => {
    links.openUrl(url).catch(showError);
  };
}
