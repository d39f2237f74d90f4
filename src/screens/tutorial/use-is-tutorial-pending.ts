import { selectSettings, useStoreSelector } from '../../redux';

export function useIsTutorialPending(): boolean {
  return useStoreSelector(state => !selectSettings(state).tutorialSeen);
}
