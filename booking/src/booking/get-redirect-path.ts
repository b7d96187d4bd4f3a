import { getVerifiedPath, isGoalComplete, type Draft } from './draft';

/** Returns the step to show instead of `path` if `draft` fails its preconditions, as after Back. */
export function getRedirectPath(path: string, draft: Draft): string | undefined {
  switch (path) {
    case '/time':
      return draft.items.length > 0 ? undefined : '/';
    case '/waitlist':
    case '/joined':
      return draft.goal === 'waitlist' && isGoalComplete(draft) ? undefined : '/time';
    case '/details':
      return isGoalComplete(draft) ? undefined : '/time';
    case '/code':
      if (draft.verification) return getVerifiedPath(draft);
      return draft.phone && isGoalComplete(draft) ? undefined : '/details';
    case '/review':
    case '/health-form':
      if (draft.goal === 'rebooking') return '/';
      return draft.verification && isGoalComplete(draft) ? undefined : '/details';
    default:
      return undefined;
  }
}
