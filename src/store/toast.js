import { create } from 'zustand';
import { describeCause } from '../utils/errors';

export const useToast = create(() => ({ toast: null }));

export const showToast = (message) => useToast.setState({ toast: { message, isError: false } });
export const showError = (message) => useToast.setState({ toast: { message, isError: true } });
export const hideToast = () => useToast.setState({ toast: null });

export function showProblems(problems) {
  if (problems.length > 0) showError(problems.join('\n'));
}

/** Runs `work`. If it fails, tells the keeper "Could not <aim>" and why, and gives undefined. */
export async function attempt(aim, work) {
  try {
    return await work();
  } catch (error) {
    showError(`Could not ${aim}. ${describeCause(error)}`);
    return undefined;
  }
}
