import { useServices } from '../contexts/ServicesContext';
import { getSessionManager, type SessionManager } from '../lib/session/sessionManager';

export function useSessionManager(): SessionManager {
  return getSessionManager(useServices());
}
