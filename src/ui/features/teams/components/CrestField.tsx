import { PictureField } from '@ui/shared/forms/PictureField';
import type { PictureUpload } from '@ui/shared/forms/usePictureUpload';
import { Crest, type Side } from '@ui/shared/team/Crest';
import { useTranslation } from 'react-i18next';

type CrestFieldProps = { team: Side; upload: PictureUpload; onRemove(): void };

export function CrestField({ team, ...controls }: CrestFieldProps) {
  const { t } = useTranslation('teams');
  return (
    <PictureField
      labels={t('crest', { returnObjects: true })}
      hasPicture={Boolean(team.crestUrl)}
      {...controls}
    >
      <Crest side={team} size={96} />
    </PictureField>
  );
}
