import { Fragment, type ReactElement, type ReactNode } from 'react';
import type { Schemas } from '../api/client';
import './rich-text.css';

type Block = Schemas['TextBlock'] | Schemas['ListBlock'];

const TEXT_BLOCK_TAGS = {
  paragraph: 'p',
  heading: 'h2',
  quote: 'blockquote',
} as const;

function renderSpan(
  { text, bold, italic, href }: Schemas['Span'],
  index: number,
): ReactElement {
  let content: ReactNode = bold ? <strong>{text}</strong> : text;
  if (italic) {
    content = <em>{content}</em>;
  }
  return href ? (
    <a key={index} href={href} target="_blank" rel="noreferrer">
      {content}
    </a>
  ) : (
    <Fragment key={index}>{content}</Fragment>
  );
}

function renderBlock(block: Block, index: number): ReactElement {
  if (block.type === 'list') {
    const ListTag = block.ordered ? 'ol' : 'ul';
    return (
      <ListTag key={index}>
        {block.items.map((spans, itemIndex) => (
          <li key={itemIndex}>{spans.map(renderSpan)}</li>
        ))}
      </ListTag>
    );
  }
  const TextTag = TEXT_BLOCK_TAGS[block.type];
  return <TextTag key={index}>{block.spans.map(renderSpan)}</TextTag>;
}

/** Renders the API's rich text blocks. The panel and the public pages share it. */
export function RichTextBlocks({ blocks }: { blocks: Block[] }): ReactElement {
  return <div className="rich-text">{blocks.map(renderBlock)}</div>;
}
