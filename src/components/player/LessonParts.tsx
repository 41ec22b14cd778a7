import Lightbulb from 'lucide-react-native/icons/lightbulb';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import StepForward from 'lucide-react-native/icons/step-forward';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { useCompactRows } from '@/hooks/useCompactRows';
import type { Lesson } from '@/hooks/useLesson';
import { useStrings } from '@/hooks/useStrings';
import { playerStrings } from '@/i18n/player';
import { palette, tones } from '@/theme';
import { Copy, Disc, grow, RoundButton, Row } from '../primitives';

export function StepDots({ lesson: { area, steps, step } }: { lesson: Lesson }) {
  return steps.map((_, at) => (
    <Disc
      key={at}
      size={at === step ? 12 : 8}
      color={at === step ? tones[area].strong : palette.hairline}
    />
  ));
}

export function LessonHeading({ lesson, children }: { lesson: Lesson; children: ReactNode }) {
  const { howItWorks } = useStrings(playerStrings);
  const isCompact = useCompactRows();
  const { strong } = tones[lesson.area];
  return (
    <Row>
      <Lightbulb color={strong} size={18} />
      <Copy
        variant={isCompact ? 'label' : 'strong'}
        maxFontSizeMultiplier={1.5}
        color={strong}
        role="heading"
        aria-level={2}
        style={grow}
      >
        {howItWorks}
      </Copy>
      {children}
    </Row>
  );
}

/** The step being shown leads; the whole explanation always stays under it. */
export function LessonText({ lesson, roomy }: { lesson: Lesson; roomy: boolean }) {
  const { verdict, slip, explanation, steps, step } = lesson;
  const [plain, strong] = roomy ? (['body', 'strong'] as const) : (['small', 'label'] as const);
  return (
    <>
      {step !== null && (
        <Copy variant="strong" testID="step">
          {steps[step]!.text}
        </Copy>
      )}
      <Copy variant={plain} color={step === null ? palette.text : palette.quiet}>
        {verdict && (
          <Copy
            variant={step === null ? strong : plain}
            color={step === null ? tones[slip ? 'wrong' : 'right'].strong : palette.quiet}
            testID="verdict"
          >
            {verdict}{' '}
          </Copy>
        )}
        {explanation}
      </Copy>
    </>
  );
}

export function LessonControls({ lesson }: { lesson: Lesson }) {
  const strings = useStrings(playerStrings);
  const { strong, tint } = tones[lesson.area];
  const shown = (lesson.step ?? -1) + 1;
  const atEnd = shown === lesson.steps.length;
  return (
    <>
      <RoundButton
        label={strings.listenToRule}
        icon={Volume2}
        ink={strong}
        ground={tint}
        onPress={lesson.listen}
      />
      <RoundButton
        label={atEnd ? strings.replay : strings.step(shown + 1, lesson.steps.length)}
        icon={atEnd ? RotateCcw : StepForward}
        ink={strong}
        ground={tint}
        onPress={lesson.nextStep}
      />
    </>
  );
}
