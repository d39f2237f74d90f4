import React from 'react';

import { ThemedText } from '../../components';

interface NewsBylineProps {
  category: string;
  date: string;
}

function NewsByline({ category, date }: NewsBylineProps): React.JSX.Element {
  return (
    <ThemedText variant="caption" color="textMuted">
      <ThemedText variant="captionStrong" color="success">
        {category}
      </ThemedText>
      {` · ${date}`}
    </ThemedText>
  );
}

export default NewsByline;
