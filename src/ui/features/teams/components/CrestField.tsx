import { PictureField } from '@ui/shared/forms/PictureField';
import type { PictureUpload } from '@ui/shared/forms/usePictureUpload';
import { Crest, type Side } from '@ui/shared/team/Crest';
import { useTranslation } from 'react-i18next';

export function CrestField({ team, upload }: { team: Side; upload: PictureUpload }) {
  const { t } = useTranslation('teams');
  return (
    <PictureField
      labels={t('crest', { returnObjects: true })}
      hasPicture={Boolean(team.crestUrl)}
      upload={upload}
    >
      <Crest side={team} size={80} />
    </PictureField>
  );
}
