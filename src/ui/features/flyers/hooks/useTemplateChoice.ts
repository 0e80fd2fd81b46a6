import type { FlyerSize } from '@ui/shared/flyers/canvas';
import { TEMPLATES } from '@ui/shared/flyers/catalogue';
import { FLYER_TYPES, type FlyerTemplate, type FlyerType } from '@ui/shared/flyers/template';
import { useMemory } from '@ui/shared/hooks/useSession';
import { useIsPremium } from '@ui/shared/hooks/useTeam';
import { useNavigator } from '@ui/shared/navigation/routes';
import { useState } from 'react';

declare module '@data/store/memory' {
  interface Memory {
    /** The templates that were chosen, the latest first. */
    flyerTemplates?: string[];
    flyerSize?: FlyerSize;
  }
}

/** The type, template and size, each starting where the manager last left it. */
export function useTemplateChoice(hasResult: boolean, openedOn?: FlyerType) {
  const { navigate } = useNavigator();
  const isPremium = useIsPremium();
  const [recentIds = [], setRecentIds] = useMemory('flyerTemplates');
  const [size = 'post', setSize] = useMemory('flyerSize');
  const [wantedType, setWantedType] = useState(openedOn ?? (hasResult ? 'result' : undefined));

  const types = FLYER_TYPES.filter(type => hasResult || type !== 'result');
  const isLocked = ({ premium }: FlyerTemplate) => premium && !isPremium;
  const usable = [
    ...recentIds.flatMap(id => TEMPLATES.filter(each => each.id === id)),
    ...TEMPLATES,
  ].filter(each => types.includes(each.type) && !isLocked(each));

  function latestOf(type?: FlyerType): FlyerTemplate {
    const latest = usable.find(each => each.type === type) ?? usable[0];
    if (!latest) throw new Error('The catalogue has no free template.');
    return latest;
  }

  function choose(chosen: FlyerTemplate) {
    // A locked one is remembered too, so that it is there on coming back with Premium.
    setRecentIds([...new Set([chosen.id, ...recentIds])]);
    setWantedType(chosen.type);
    if (isLocked(chosen)) navigate('Premium');
  }

  return {
    types,
    template: latestOf(wantedType),
    isLocked,
    choose,
    chooseType: (type: FlyerType) => choose(latestOf(type)),
    size,
    setSize,
  };
}
