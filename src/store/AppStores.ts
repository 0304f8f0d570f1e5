import type { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand/vanilla';
import type { Services } from '../services/Services';
import type { SessionRepository } from '../services/storage/SessionRepository';
import type { WriteBuffer } from '../services/storage/WriteBuffer';
import type { Formatters } from '../utils/formatters';
import type { EntitlementState } from './entitlementStore';
import type { NoticeState } from './noticeStore';
import type { RadioState } from './radioStore';
import type { RosterState } from './rosterStore';
import type { SessionState } from './SessionState';
import type { SettingsState } from './settingsStore';
import type { StrapState } from './strapStore';

export interface AppStores {
  services: Services;
  formatters: Formatters;
  queryClient: QueryClient;
  repository: SessionRepository;
  writeBuffer: WriteBuffer;
  entitlementStore: StoreApi<EntitlementState>;
  noticeStore: StoreApi<NoticeState>;
  radioStore: StoreApi<RadioState>;
  rosterStore: StoreApi<RosterState>;
  sessionStore: StoreApi<SessionState>;
  settingsStore: StoreApi<SettingsState>;
  strapStore: StoreApi<StrapState>;
}
