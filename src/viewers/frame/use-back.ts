import { useBackDismisses } from '../../ui/system-back';
import { useClaimedKey } from '../parts/use-claimed-key';

/** While there is a step to go back inside the Viewer, the system's Back and Escape take it. */
export function useBack(step: (() => void) | undefined): void {
  useClaimedKey(({ key }) => key === 'Escape', step);
  useBackDismisses(step);
}
