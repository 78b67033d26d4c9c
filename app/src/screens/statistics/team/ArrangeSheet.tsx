import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FIGURE_NAMES, type Figure, type TeamRow} from '@workplace/core/attendance';
import {Button} from 'components/Button';
import {ChoiceField} from 'components/fields/ChoiceField';
import type {Option} from 'components/fields/field';
import {PickerField} from 'components/fields/PickerField';
import {Sheet} from 'components/Sheet';
import {EXCEPTION_FIGURES, figureLabel} from '../figures';
import {sortedBy, type Arrangement, type Column} from './arrangement';

export interface Arranging {
  arrangement: Arrangement;
  onArrange(arrangement: Arrangement): void;
}

interface Props extends Arranging {
  rules: TeamRow['rules'];
  onClose(): void;
}

const optionOf = (value: Figure): Option<Figure> => ({value, label: figureLabel(value)});

const ALL = 'all';

export function ArrangeSheet({arrangement, onArrange, rules, onClose}: Props): ReactNode {
  const {t} = useTranslation();
  return (
    <Sheet
      title={t('statistics.table.arrange')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}>
      <PickerField<Column>
        label={t('statistics.table.sortBy')}
        options={[
          {value: 'name', label: t('statistics.table.name')},
          ...FIGURE_NAMES.map(optionOf),
        ]}
        value={arrangement.sortBy}
        onChange={column => onArrange(sortedBy(arrangement, column))}
      />
      <ChoiceField<Figure | typeof ALL>
        label={t('statistics.table.only')}
        options={[
          {value: ALL, label: t('statistics.table.anyone')},
          ...EXCEPTION_FIGURES.map(optionOf),
          optionOf('shortMin'),
        ]}
        value={arrangement.only ?? ALL}
        onChange={only => onArrange({...arrangement, only: only === ALL ? null : only})}
      />
      <PickerField<string | null>
        label={t('statistics.table.rule')}
        options={[
          {value: null, label: t('statistics.table.anyRule')},
          ...rules.map(rule => ({value: rule.id, label: rule.name})),
        ]}
        value={arrangement.ruleId}
        onChange={ruleId => onArrange({...arrangement, ruleId})}
      />
    </Sheet>
  );
}
