import type { ApiProblem } from '../../services/api.types';

/** The server no longer knows the brand, branch or card that was asked for. */
export function isNotFound(problem: ApiProblem | null): boolean {
  return problem?.kind === 'refused' && problem.status === 404;
}
