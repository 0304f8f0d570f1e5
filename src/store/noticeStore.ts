import { createStore, type StoreApi } from 'zustand/vanilla';

const TOAST_DURATION_MS = 5_000;

export interface ToastMessage {
  text: string;
  action?: { label: string; onPress(): void };
}

export interface NoticeState {
  hasSaveError: boolean;
  toast: ToastMessage | null;
  showToast(text: string, action?: ToastMessage['action']): void;
  hideToast(): void;
}

export function createNoticeStore(): StoreApi<NoticeState> {
  let hideTimer: ReturnType<typeof setTimeout> | undefined;

  return createStore<NoticeState>((set, get) => ({
    hasSaveError: false,
    toast: null,

    showToast(text, action) {
      clearTimeout(hideTimer);
      hideTimer = setTimeout(get().hideToast, TOAST_DURATION_MS);
      set({ toast: { text, action } });
    },

    hideToast() {
      clearTimeout(hideTimer);
      set({ toast: null });
    },
  }));
}
