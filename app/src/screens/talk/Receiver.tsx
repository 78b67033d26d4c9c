import {useEffect, useState} from 'react';
import {useMenu} from 'layouts/area';
import {showToast} from 'lib/toast';
import {turns} from 'lib/turns';
import {isOpen, useIsOpen} from 'lib/useIsOpen';
import {t} from 'locales';
import {play, stop, whenNotRecording, whenSilent} from 'services/audio/channel';
import {pushGateway} from 'services/push';
import {markHeard, useClipSweeping, useUnheardClips} from 'services/talk';
import {store} from 'store';

const isMuted = (): boolean => store.getState().settings.muted.includes('talk');

/** Plays clips as they arrive, one after another, until the returned function is called. */
function playArrivals(announced: Set<string>): () => void {
  const inTurn = turns();
  let listening = true;
  let current = '';

  async function playArrival(id: string, audioUrl: string): Promise<void> {
    await whenNotRecording();
    if (listening && isOpen() && !isMuted()) {
      current = audioUrl;
      await play(audioUrl, () => markHeard(id));
      await whenSilent(audioUrl);
    }
  }

  const unsubscribe = pushGateway.onMessage(event => {
    if (event.type === 'talk.clip' && isOpen()) {
      // The gateway has shown its banner. A clip that cannot play now stays new in the inbox.
      announced.add(event.id);
      inTurn(() => playArrival(event.id, event.audioUrl)).catch(() => {});
    }
  });
  return () => {
    listening = false;
    unsubscribe();
    stop(current);
  };
}

/** Plays clips live in the open app, and announces those that came while it was away. */
export function Receiver(): null {
  const {openLink} = useMenu();
  const {data: unheard} = useUnheardClips();
  const open = useIsOpen();
  const [announced] = useState(() => new Set<string>());

  useClipSweeping();
  useEffect(() => playArrivals(announced), [announced]);

  useEffect(() => {
    if (open && unheard?.some(clip => !announced.has(clip.id))) {
      unheard.forEach(clip => announced.add(clip.id));
      if (!isMuted()) {
        showToast(t('talk.waiting', {count: unheard.length}), {
          label: t('common.open'),
          onPress: () => openLink('talk'),
        });
      }
    }
  }, [announced, open, openLink, unheard]);

  return null;
}
