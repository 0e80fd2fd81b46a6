import type { Phase } from '@turnout/core/schedule/phase';
import { useTranslation } from 'react-i18next';

import { Chip } from '../components/Chip';
import { PHASE_TONES } from './looks';

export function PhaseChip({ phase }: { phase: Exclude<Phase, 'upcoming' | 'finished'> }) {
  const { t } = useTranslation('terms');
  return <Chip tone={PHASE_TONES[phase]} label={t(`phase.${phase}`)} />;
}
