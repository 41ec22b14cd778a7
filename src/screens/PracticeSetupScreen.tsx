import { AreaEmblem } from '@/components/home';
import { Copy, Disc, LinkCard, Page } from '@/components/primitives';
import { SkillTiles } from '@/components/setup';
import { useLearner } from '@/hooks/useLearner';
import { useSessionStart } from '@/hooks/useSessionStart';
import { useStrings } from '@/hooks/useStrings';
import { useWindow } from '@/hooks/useWindow';
import { commonStrings } from '@/i18n/common';
import { setupStrings } from '@/i18n/setup';
import { AREAS } from '@/services/bank/vocabulary';
import { tones } from '@/theme';

export function PracticeSetupScreen() {
  const strings = useStrings(setupStrings);
  const common = useStrings(commonStrings);
  const { start } = useSessionStart(useLearner());
  const discSize = useWindow().tablet ? 112 : 76;
  return (
    <Page title={strings.pickArea} wide>
      {AREAS.map((area) => (
        <LinkCard
          key={area}
          picture={
            <Disc size={discSize} color={tones[area].tint}>
              <AreaEmblem area={area} size={discSize * 0.63} />
            </Disc>
          }
          title={common.areas[area]}
          detail={strings.areaDetails[area]}
          onPress={() => start({ type: 'practice', area })}
        />
      ))}
      <Copy variant="heading" role="heading" aria-level={2}>
        {strings.oneSkill}
      </Copy>
      <SkillTiles onChoose={(area, skill) => start({ type: 'practice', area, skill })} />
    </Page>
  );
}
