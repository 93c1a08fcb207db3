import { getErrorMessage } from '@/api/getErrorMessage';

import { showToast } from './useToastStore';

export function showErrorToast(error: unknown): void {
  showToast({ tone: 'error', message: getErrorMessage(error) });
}
