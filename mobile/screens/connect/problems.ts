import dayjs from 'dayjs';
import type { ConnectText } from '../../i18n/connect';
import type { PairingProblem } from '../../services/access';
import type { ApiProblem } from '../../services/api.types';

export function describePairingProblem(problem: PairingProblem, text: ConnectText): string {
  if (problem.kind === 'unreachable' || problem.kind === 'untrusted' || problem.kind === 'unsaved') {
    return text[problem.kind];
  }
  if (problem.kind !== 'refused') return text.notCompanyServer;
  if (problem.status === 404) return text.codeNotRecognised;
  return problem.status === 429 ? text.tooManyCodes : problem.reply.message;
}

export function describeSignInProblem(problem: ApiProblem, text: ConnectText): string {
  if (problem.kind === 'unreachable' || problem.kind === 'untrusted') return text[problem.kind];
  if (problem.kind !== 'refused') return text.unexpectedReply;
  const { error, message, attemptsRemaining, retryAt } = problem.reply;
  const attempts = attemptsRemaining === undefined ? '' : ` ${text.attemptsLeft(attemptsRemaining)}`;
  switch (error) {
    case 'wrong_pin':
      return text.wrongPin + attempts;
    case 'wrong_otp':
      return text.wrongOtp + attempts;
    case 'pin_required':
      return text.pinAgain;
    case 'locked': {
      if (!retryAt) return text.lockedForGood;
      // By the phone's own clock, and rounded up, so that the PIN does work at the time shown.
      const opens = dayjs(retryAt).add(59_999, 'millisecond');
      return text.lockedUntil(opens.hour() * 60 + opens.minute());
    }
    default:
      return message;
  }
}
