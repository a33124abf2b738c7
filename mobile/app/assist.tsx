import { useLocalSearchParams } from 'expo-router';
import { Suspense, type ReactElement } from 'react';
import { UnopenedRecord } from '@/components/replica/UnopenedRecord';
import { AssistScreen } from '@/screens/analysis/lazyScreens';

export default function AssistRoute(): ReactElement {
  const { code } = useLocalSearchParams<{ code?: string }>();
  const linkedCode = code === undefined ? undefined : String(code);
  return (
    <Suspense fallback={<UnopenedRecord status={undefined} />}>
      <AssistScreen key={linkedCode} linkedCode={linkedCode} />
    </Suspense>
  );
}
