import type { Standing } from '@turnout/core/model/attendance';
import type { Phase } from '@turnout/core/schedule/phase';

import type { IconName } from '../components/Icon';
import type { Tone } from '../theme/tokens';

export const STANDING_LOOKS: Record<Standing, { icon: IconName; tone: Tone }> = {
  going: { icon: 'check-circle', tone: 'accent' },
  waiting: { icon: 'timer-sand', tone: 'warning' },
  notGoing: { icon: 'close-circle', tone: 'danger' },
  noAnswer: { icon: 'help-circle-outline', tone: 'secondary' },
};

export const PHASE_TONES: Record<Phase, Tone> = {
  upcoming: 'accent',
  inProgress: 'accent',
  resultNeeded: 'warning',
  finished: 'outline',
  cancelled: 'danger',
};
