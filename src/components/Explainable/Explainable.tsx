import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useState,
} from 'react';
import type { Explanation } from '../../utils/explanations';
import { Dialog } from '../Dialog/Dialog';
import { Icon } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';

interface ExplainableProps {
  /** Without one, the children are not pressable. */
  explanation?: Explanation;
}

/** Opens the figure's definition on a tap. */
export function Explainable({
  explanation,
  children,
}: PropsWithChildren<ExplainableProps>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = (): void => setIsOpen(false);
  if (!explanation) {
    return children;
  }
  return (
    <>
      <Touchable
        accessibilityHint={`Explains ${explanation.title}`}
        onPress={() => setIsOpen(true)}>
        {children}
      </Touchable>
      {isOpen && (
        <Dialog
          title={explanation.title}
          message={explanation.text}
          confirmLabel="Got it"
          cancelLabel={null}
          onConfirm={closeDialog}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}

/** Marks a figure that explains itself on a tap. */
export function InfoIcon(): ReactElement {
  return <Icon name="circle-info" size={12} color="outline" />;
}
