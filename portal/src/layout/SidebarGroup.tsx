import { Box, Collapse, ListItemButton } from '@mui/material';
import { ChevronDown, ChevronRight } from 'lucide-react';
import { useEffect, useState, type ReactElement } from 'react';
import { SidebarLink, type SidebarLinkProps } from './SidebarLink';

interface SidebarGroupProps {
  label: string;
  links: SidebarLinkProps[];
  /** Applies until the person toggles the group, and again whenever it changes. */
  isExpandedByDefault: boolean;
}

export function SidebarGroup({
  label,
  links,
  isExpandedByDefault,
}: SidebarGroupProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(isExpandedByDefault);
  useEffect(() => setIsExpanded(isExpandedByDefault), [isExpandedByDefault]);
  return (
    <Box role="group" aria-label={label} mt={0.5}>
      <ListItemButton
        aria-expanded={isExpanded}
        onClick={event => {
          // The enclosing `nav` treats a click as navigation and closes the drawer.
          event.stopPropagation();
          setIsExpanded(!isExpanded);
        }}
        sx={{
          justifyContent: 'space-between',
          minHeight: 38,
          px: 1.5,
          borderRadius: 99,
          typography: 'caption',
          fontWeight: 700,
          color: 'text.secondary',
        }}
      >
        {label}
        {isExpanded ? <ChevronDown size={16} /> : <ChevronRight size={16} />}
      </ListItemButton>
      <Collapse in={isExpanded}>
        {links.map(link => (
          <SidebarLink key={link.path} {...link} />
        ))}
      </Collapse>
    </Box>
  );
}
