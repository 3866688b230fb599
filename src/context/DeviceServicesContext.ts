import {createContext} from 'react';
import type {DeviceServices} from '../types/device';
import {useRequiredContext} from './useRequiredContext';

const DeviceServicesContext = createContext<DeviceServices | undefined>(
  undefined,
);

export const DeviceServicesProvider = DeviceServicesContext.Provider;

export function useDeviceServices(): DeviceServices {
  return useRequiredContext(DeviceServicesContext, 'DeviceServicesProvider');
}
