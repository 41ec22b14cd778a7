import { NavigatorStrip, QuestionPages, RehearsalBar, TopBar } from '@/components/player';
import { Backdrop } from '@/components/primitives';
import { usePonderoo } from '@/hooks/usePonderoo';
import { useRehearsalClock } from '@/hooks/useRehearsalClock';
import { useSessionExits } from '@/hooks/useSessionExits';
import { useWindow } from '@/hooks/useWindow';

export function PlayerScreen() {
  const askToLeave = useSessionExits();
  const rehearsal = usePonderoo(({ session }) => session!.type === 'rehearsal');
  const inProgress = usePonderoo(({ session }) => session!.status === 'inProgress');
  const { isShort } = useWindow();
  useRehearsalClock();

  // While a closed battery is being stored, the next one must not show.
  if (rehearsal && !inProgress) return null;
  return (
    <Backdrop>
      <TopBar onLeave={askToLeave} />
      {/* In a short window, TopBar contains the strip. */}
      {rehearsal && !isShort && <NavigatorStrip />}
      <QuestionPages rehearsal={rehearsal} />
      {rehearsal && <RehearsalBar />}
    </Backdrop>
  );
}
