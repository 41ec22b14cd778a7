import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Device } from '@/device';
import { createNarrator } from '@/services/narration';
import { firstSettings } from '@/services/settings';
import { bankSlice, type BankSlice } from './slices/bankSlice';
import { householdSlice, type HouseholdSlice } from './slices/householdSlice';
import { lifecycleSlice, type LifecycleSlice } from './slices/lifecycleSlice';
import { parentGateSlice, type ParentGateSlice } from './slices/parentGateSlice';
import { parentPinSlice, type ParentPinSlice } from './slices/parentPinSlice';
import { playSlice, type PlaySlice } from './slices/playSlice';
import { sceneSlice, type SceneSlice } from './slices/sceneSlice';
import { storageSlice, type StorageSlice } from './slices/storageSlice';

export type PonderooState = { device: Device } & BankSlice &
  HouseholdSlice &
  LifecycleSlice &
  ParentGateSlice &
  ParentPinSlice &
  PlaySlice &
  StorageSlice &
  SceneSlice;

export type PonderooStore = StoreApi<PonderooState>;

/** Builds the store on a device, and starts opening its database. */
export function launch(device: Device): PonderooStore {
  const store = createStore<PonderooState>((set, get) => ({
    device,
    ...bankSlice(set, get),
    ...householdSlice(firstSettings(device.languageCode))(set, get),
    ...lifecycleSlice(set, get),
    ...parentGateSlice(set, get),
    ...parentPinSlice(set, get),
    ...playSlice(set, get),
    ...storageSlice(set, get),
    ...sceneSlice(createNarrator(device.speech))(set, get),
  }));
  void store.getState().start();
  return store;
}
