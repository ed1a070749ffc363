import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useRef,
  useState,
} from 'react';
import { View, type ViewProps } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { ScreenBody } from '../../../components';
import { spacing } from '../../../theme';
import type { EditorField } from './boxFormErrors';

type FieldViews = Map<EditorField, View | null>;

const FieldViewsContext = createContext<FieldViews>(new Map());

interface EditorLayoutProps {
  /** Each new object scrolls its `field` into view. */
  scrollRequest: { field: EditorField | undefined };
  footer: ReactNode;
  children: ReactNode;
}

export function EditorLayout({ scrollRequest, footer, children }: EditorLayoutProps): ReactElement {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const [fieldViews] = useState<FieldViews>(() => new Map());
  const [hasLayout, setHasLayout] = useState(false);
  const animated = !useReducedMotion();

  useEffect(() => {
    if (!hasLayout || !scrollRequest.field || !contentRef.current) return;
    fieldViews.get(scrollRequest.field)?.measureLayout(contentRef.current, (_left, top) => {
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top - spacing.section), animated });
    });
  }, [scrollRequest, hasLayout, fieldViews, animated]);

  return (
    <ScreenBody ref={scrollViewRef} padded={false} footer={footer}>
      <View ref={contentRef} onLayout={() => setHasLayout(true)}>
        <FieldViewsContext value={fieldViews}>{children}</FieldViewsContext>
      </View>
    </ScreenBody>
  );
}

interface ScrollTargetProps extends Pick<ViewProps, 'style' | 'children'> {
  field: EditorField;
}

/** Wraps a field so that `EditorLayout` can scroll to it. */
export function ScrollTarget({ field, ...viewProps }: ScrollTargetProps): ReactElement {
  const fieldViews = use(FieldViewsContext);
  return <View ref={(view) => void fieldViews.set(field, view)} {...viewProps} />;
}
