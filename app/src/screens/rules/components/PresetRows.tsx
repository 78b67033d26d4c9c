import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {RULE_PRESET_NAMES, type RulePreset} from '@workplace/core/attendance';
import {Card} from 'components/Card';
import {Icon, type IconName} from 'components/Icon';
import {Row} from 'components/Row';
import {Text} from 'components/Text';

const ICONS: Record<RulePreset, IconName> = {
  office: 'office-building-outline',
  night: 'weather-night',
  field: 'map-marker-path',
  everyday: 'timer-outline',
};

export function PresetRows({onPick}: {onPick(preset: RulePreset): void}): ReactNode {
  const {t} = useTranslation();
  return (
    <Card flush>
      {RULE_PRESET_NAMES.map(preset => (
        <Row
          key={preset}
          icon={ICONS[preset]}
          title={t(`rules.presets.${preset}.name`)}
          trailing={<Icon name="chevron-right" size={24} />}
          onPress={() => onPick(preset)}>
          <Text ink="muted">{t(`rules.presets.${preset}.hint`)}</Text>
        </Row>
      ))}
    </Card>
  );
}
