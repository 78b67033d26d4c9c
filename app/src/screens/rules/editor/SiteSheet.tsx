import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  coordinatesIn,
  RADIUS_M,
  siteSchema,
  type Position,
  type Site,
} from '@workplace/core/attendance';
import {Button} from 'components/Button';
import {SliderField} from 'components/fields/SliderField';
import {TextField} from 'components/fields/TextField';
import {useForm} from 'components/fields/useForm';
import {PlaceMap} from 'components/map/PlaceMap';
import {Notice} from 'components/Notice';
import {Sheet} from 'components/Sheet';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {formatDistance} from 'lib/distance';
import {useAction} from 'lib/useAction';
import {locate, type Fix} from 'services/position';
import {radiusWords} from '../words';

export interface SiteDraft {
  site: Partial<Site>;
  /** The position from which the site was placed. */
  fix?: Fix;
}

interface Props extends SiteDraft {
  /** Another site, around which the map can be tapped before this one is placed. */
  near: Site | undefined;
  onDone(site: Site): void;
  onClose(): void;
}

/** Six decimals are a tenth of a metre. */
export const fenceAt = ({lat, lng}: Position): Pick<Site, 'fenceLat' | 'fenceLng'> => ({
  fenceLat: Number(lat.toFixed(6)),
  fenceLng: Number(lng.toFixed(6)),
});

export function SiteSheet({site, fix: firstFix, near, onDone, onClose}: Props): ReactNode {
  const {t} = useTranslation();
  const form = useForm(siteSchema, {initial: site, onSubmit: async done => onDone(done)});
  const [fix, setFix] = useState(firstFix);
  /** The coordinates as typed, until the site is placed another way. */
  const [typed, setTyped] = useState<string>();
  const [typing, setTyping] = useState(false);
  const [tried, setTried] = useState(false);
  const {values} = form;
  const placed = typeof values.fenceLat === 'number';
  const inView = placed ? values : near;
  const unreadable = typed === undefined ? !placed : !coordinatesIn(typed);

  function place(position: Position, text?: string): void {
    const {fenceLat, fenceLng} = fenceAt(position);
    form.field('fenceLat').onChange(fenceLat);
    form.field('fenceLng').onChange(fenceLng);
    setTyped(text);
  }

  function type(text: string): void {
    const position = coordinatesIn(text);
    setTyping(true);
    return position ? place(position, text) : setTyped(text);
  }

  const locating = useAction(async () => {
    const found = await locate();
    setFix(found);
    place(found);
  });

  return (
    <Sheet
      title={t('rules.sites.site')}
      onClose={onClose}
      footer={
        <Button
          label={t('common.done')}
          onPress={() => (unreadable ? setTried(true) : form.submit())}
        />
      }>
      {inView && (
        <Stack gap={1}>
          <PlaceMap sites={[inView]} position={fix} onPick={place} />
          <Text size="small" ink="muted">
            {t('rules.sites.tapHint')}
          </Text>
        </Stack>
      )}
      {fix && fix.accuracyM > values.fenceRadiusM / 2 && (
        <Notice
          tone="warn"
          text={t('rules.sites.rough', {distance: formatDistance(fix.accuracyM)})}
        />
      )}
      <Stack row wrap>
        <Button
          kind="outlined"
          icon="crosshairs-gps"
          label={t('rules.sites.useMyPosition')}
          busy={locating.busy}
          onPress={locating.run}
        />
        {placed && !typing && (
          <Button kind="plain" label={t('rules.sites.type')} onPress={() => setTyping(true)} />
        )}
      </Stack>
      {(typing || !placed) && (
        <TextField
          label={t('rules.sites.coordinates')}
          hint={t('rules.sites.coordinatesHint')}
          error={tried && unreadable ? t('rules.sites.coordinatesFault') : undefined}
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          value={typed ?? (placed ? `${values.fenceLat}, ${values.fenceLng}` : '')}
          onChange={type}
        />
      )}
      <SliderField
        label={t('rules.sites.radius')}
        hint={t('rules.sites.radiusHint')}
        {...RADIUS_M}
        step={25}
        format={radiusWords}
        {...form.field('fenceRadiusM')}
      />
      <TextField label={t('rules.sites.name')} {...form.field('name')} />
    </Sheet>
  );
}
