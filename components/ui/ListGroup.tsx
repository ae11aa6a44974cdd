import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Text } from '~/components/ui/Text';

interface ListGroupProps extends PropsWithChildren {
  title?: string;
  footer?: string;
}

/** A card of rows with a divider between its direct children. */
export function ListGroup({ title, footer, children }: ListGroupProps) {
  return (
    <View className="gap-2">
      {title ? (
        <Text
          variant="label"
          weight="medium"
          color="textMuted"
          role="heading"
          aria-level={2}
          className="mt-2">
          {title}
        </Text>
      ) : null}
      <View className="rounded-card bg-surface px-4">
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <View className="h-px bg-border" />}
              {row}
            </Fragment>
          ))}
      </View>
      {footer ? (
        <Text variant="caption" color="textMuted">
          {footer}
        </Text>
      ) : null}
    </View>
  );
}
