import { CANVASES } from '@ui/shared/flyers/canvas';
import { useCapture } from '@ui/shared/flyers/capture/useCapture';
import { Flyer, type FlyerDesign } from '@ui/shared/flyers/Flyer';
import { useState } from 'react';

export function Proof(design: FlyerDesign) {
  const { capture, stage } = useCapture();
  const [png, setPng] = useState<string>();
  const name = `${design.template.id}-${design.size}`;
  return (
    <section aria-label={name}>
      <Flyer {...design} />
      {png ? (
        <a href={png} download={`${name}.png`}>
          {name}.png
        </a>
      ) : (
        <button onClick={() => capture(<Flyer {...design} />, CANVASES[design.size]).then(setPng)}>
          Export
        </button>
      )}
      {stage}
    </section>
  );
}
