import { useNavigation } from '@react-navigation/native';
import { getSessionRef, type Board, type SessionRef } from '../domain/session/session';
import { startPreparedSession } from '../store/actions/preparation';
import { selectIsProjecting } from '../store/displayStore';
import { selectActiveClassId } from '../store/session/SessionLifecycle';
import { useAction } from './mutations/useAction';
import { getEndedSessionKey } from './queries/useSessionReport';
import { useStores } from './useStores';

interface SessionNavigation {
  /** Opens the running session instead if it belongs to `classId`. */
  startAndOpenSession(classId: string, board: Board): void;
  openBoard(board: Board): void;
  /** Replaces the session screens with the summary of an ended session. */
  openSummary(ref: SessionRef): void;
  openTabs(): void;
}

const BOARD_ROUTES = { teacher: 'LiveBoard', wall: 'WallBoard' } as const;

export function useSessionNavigation(): SessionNavigation {
  const navigation = useNavigation();
  const { displayStore, noticeStore, queryClient, sessionStore } = useStores();
  const startSession = useAction(startPreparedSession);

  function startAndOpenSession(classId: string, requestedBoard: Board): void {
    // An external display shows the wall board, so the tablet does not have to.
    const board = selectIsProjecting(displayStore.getState()) ? 'teacher' : requestedBoard;
    startSession(classId, board);
    if (selectActiveClassId(sessionStore.getState()) === classId) {
      openBoard(board);
    } else {
      noticeStore.getState().showToast('End the running lesson before you start another', {
        label: 'Open it',
        onPress: () => openBoard('teacher'),
      });
    }
  }

  function openBoard(board: Board): void {
    sessionStore.getState().setBoard(board);
    // A reset leaves no screen with student names mounted below the wall board.
    navigation.reset({ index: 1, routes: [{ name: 'Tabs' }, { name: BOARD_ROUTES[board] }] });
  }

  function openSummary(ref: SessionRef): void {
    const { lifecycle } = sessionStore.getState();
    if (lifecycle.status === 'idle' && lifecycle.endedSession?.id === ref.id) {
      // A read of the record would wait for the writes that ended the session.
      queryClient.setQueryData(getEndedSessionKey(ref), lifecycle.endedSession);
    }
    const summaryRoute = { name: 'SessionSummary', params: getSessionRef(ref) } as const;
    const rootState = (navigation.getParent() ?? navigation).getState();
    // With their key, the tabs are not mounted again before the summary appears.
    const tabsRoute = { name: 'Tabs', key: rootState?.routes[0]?.key } as const;
    navigation.reset({ index: 1, routes: [tabsRoute, summaryRoute] });
  }

  const openTabs = (): void => navigation.reset({ index: 0, routes: [{ name: 'Tabs' }] });

  return { startAndOpenSession, openBoard, openSummary, openTabs };
}
