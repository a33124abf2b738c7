import { parseCode } from '@pickleball/core/assistant/code';
import type { ReactElement } from 'react';
import { useAssisting } from './useAssisting';
import { UnopenedRecord } from '@/components/replica/UnopenedRecord';
import { setParams } from '@/lib/navigation';
import { AssistantCourt } from './AssistantCourt';
import { AssistantJoin } from './AssistantJoin';

export function AssistScreen({ code }: { code?: string }): ReactElement {
  return <Assisting key={code} linkedCode={code} />;
}

function Assisting({ linkedCode }: { linkedCode: string | undefined }): ReactElement {
  const assistant = useAssisting(parseCode(linkedCode ?? '') ?? undefined);
  const { stage } = assistant;

  function join(code: string): void {
    // A reload joins by the address, so a link's old code must not stay in it.
    if (linkedCode !== undefined && linkedCode !== code) setParams({ code });
    else assistant.join(code);
  }

  if (stage.name === 'loading') return <UnopenedRecord status={undefined} />;
  if (stage.name === 'linked') return <AssistantCourt assistant={assistant} link={stage.link} />;
  return (
    <AssistantJoin
      linkedCode={linkedCode}
      isJoining={stage.name === 'joining'}
      refusal={stage.name === 'unlinked' ? stage.refusal : undefined}
      onJoin={join}
    />
  );
}
