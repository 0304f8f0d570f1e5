import type { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand/vanilla';
import type { Plan } from '../domain/plans/plan';
import type { Term } from '../domain/results/term';
import type { Services } from '../services/Services';
import type { Database } from '../services/storage/Database';
import type { ErrorLog } from '../services/storage/ErrorLog';
import type { SessionRepository } from '../services/storage/SessionRepository';
import type { Formatters } from '../utils/formatters';
import type { BackupState } from './backupStore';
import type { DisplayState } from './displayStore';
import type { EntitlementState } from './entitlementStore';
import type { NamedListState } from './namedListStore';
import type { NoticeState } from './noticeStore';
import type { PreparationState } from './preparationStore';
import type { PulseCountdownState } from './pulseCountdownStore';
import type { RadioState } from './radioStore';
import type { RosterState } from './rosterStore';
import type { SessionState } from './session/sessionStore';
import type { SettingsState } from './settingsStore';
import type { StrapCheckState } from './strapCheckStore';
import type { StrapState } from './strapStore';

export interface AppStores {
  services: Services;
  database: Database;
  errorLog: ErrorLog;
  formatters: Formatters;
  queryClient: QueryClient;
  repository: SessionRepository;
  backupStore: StoreApi<BackupState>;
  displayStore: StoreApi<DisplayState>;
  entitlementStore: StoreApi<EntitlementState>;
  noticeStore: StoreApi<NoticeState>;
  planStore: StoreApi<NamedListState<Plan>>;
  preparationStore: StoreApi<PreparationState>;
  pulseCountdownStore: StoreApi<PulseCountdownState>;
  radioStore: StoreApi<RadioState>;
  rosterStore: StoreApi<RosterState>;
  sessionStore: StoreApi<SessionState>;
  settingsStore: StoreApi<SettingsState>;
  strapCheckStore: StoreApi<StrapCheckState>;
  strapStore: StoreApi<StrapState>;
  termStore: StoreApi<NamedListState<Term>>;
}

/** Connects stores to each other or to a service. Returns a function that disconnects them. */
export type StoreEffect = (stores: AppStores) => () => void;
