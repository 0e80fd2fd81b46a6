import { Icon } from '@ui/shared/components/Icon';
import { Row } from '@ui/shared/components/Row';
import { RowGroup } from '@ui/shared/components/RowGroup';
import { Section } from '@ui/shared/components/Section';
import { useOpenLegalPage } from '@ui/shared/hooks/useOpenLegalPage';
import { useDevice } from '@ui/shared/hooks/useRuntime';
import { useTranslation } from 'react-i18next';

const LEAVES_APP = <Icon name="open-in-new" size={20} tone="secondary" />;

export function AboutSettings() {
  const { t } = useTranslation(['settings', 'auth']);
  const { appVersion } = useDevice();
  const openLegalPage = useOpenLegalPage();
  return (
    <Section title={t('about')}>
      <RowGroup>
        <Row
          icon="shield-lock-outline"
          title={t('auth:privacy')}
          trailing={LEAVES_APP}
          onPress={() => openLegalPage('privacy')}
        />
        <Row
          icon="file-document-outline"
          title={t('auth:terms')}
          trailing={LEAVES_APP}
          onPress={() => openLegalPage('terms')}
        />
        <Row icon="information-outline" title={t('version')} value={appVersion} />
      </RowGroup>
    </Section>
  );
}
