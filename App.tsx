import { Lexend_400Regular } from '@expo-google-fonts/lexend/400Regular';
import { Lexend_600SemiBold } from '@expo-google-fonts/lexend/600SemiBold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogHost, RenderGuard } from '@/components/shell';
import { StoreContext, usePonderoo } from '@/hooks/usePonderoo';
import { ScreenStack } from '@/navigation/ScreenStack';
import { TroubleScreen } from '@/screens/TroubleScreen';
import type { PonderooStore } from '@/store';

// The primitives give Paper its colours. Importing its MD3LightTheme would bundle all of Paper.
const paperTheme = { dark: false };

void SplashScreen.preventAutoHideAsync();

function StartUp() {
  const [fontsLoaded, fontError] = useFonts({ Lexend_400Regular, Lexend_600SemiBold });
  const started = usePonderoo((state) => state.started);
  const storageFault = usePonderoo((state) => state.storageFault);
  const bankBroken = usePonderoo((state) => state.bankBroken);
  const start = usePonderoo((state) => state.start);
  const loadBank = usePonderoo((state) => state.loadBank);

  const ready = (fontsLoaded || !!fontError) && (started || !!storageFault);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  if (storageFault) return <TroubleScreen fault={storageFault} onRetry={() => void start()} />;
  if (bankBroken) return <TroubleScreen fault="bank" onRetry={() => void loadBank()} />;
  return <ScreenStack />;
}

export function App({ store }: { store: PonderooStore }) {
  useEffect(() => {
    const { device, setForeground } = store.getState();
    return device.watchForeground(setForeground);
  }, [store]);

  return (
    <StoreContext value={store}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PaperProvider theme={paperTheme}>
          <StatusBar style="dark" />
          <DialogHost>
            <RenderGuard fallback={(retry) => <TroubleScreen fault="unexpected" onRetry={retry} />}>
              <StartUp />
            </RenderGuard>
          </DialogHost>
        </PaperProvider>
      </SafeAreaProvider>
    </StoreContext>
  );
}
