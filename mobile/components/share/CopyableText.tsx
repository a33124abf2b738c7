import type { ReactElement } from 'react';
import { CopyButton } from './CopyButton';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { grow, Row } from '@/components/ui/Row';

/** A link or an id in full, so that it can be selected where the clipboard is refused. */
export function CopyableText({ text, testID }: { text: string; testID: string }): ReactElement {
  return (
    <Card>
      <Row>
        <AppText variant="caption" selectable userText style={grow} testID={testID}>
          {text}
        </AppText>
        <CopyButton text={text} testID={`copy-${testID}`} />
      </Row>
    </Card>
  );
}
