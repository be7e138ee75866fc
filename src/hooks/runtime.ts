import {createContext, use} from 'react';
import {useSelector} from 'react-redux';
import type {Repository} from '../data/repository';
import type {Settings} from '../redux/settings';
import type {OpenStore, StoreState} from '../redux/store';
import type {Services} from '../services';

export interface Runtime extends OpenStore {
  services: Services;
  repository: Repository;
}

export const RuntimeContext = createContext<Runtime | null>(null);

export const useRuntime = (): Runtime => use(RuntimeContext) as Runtime;

export const useSetting = <K extends keyof Settings>(key: K): Settings[K] =>
  useSelector((state: StoreState) => state.settings[key]);

/** The `<Image>` source of a stored file. */
export const useImageSource = (): ((path: string) => {uri: string}) => {
  const {services, repository} = useRuntime();
  return path => ({uri: services.files.uri(repository.resolvePath(path))});
};
