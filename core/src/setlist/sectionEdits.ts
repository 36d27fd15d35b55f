import type { Section } from './section';
import type { SongContent } from './song';

/**
 * A section in the song's signature follows later changes to it, unless the section has its own
 * pattern: that keeps its signature, so that changing the song's never truncates the pattern.
 */
export function updateSection(
  song: SongContent,
  sectionIndex: number,
  patch: Partial<Section>,
): Section[] {
  return song.sections.map((section, index) => {
    if (index !== sectionIndex) return section;
    const updatedSection = { ...section, ...patch };
    const signature = updatedSection.signature ?? song.signature;
    const inheritsSignature = signature === song.signature && updatedSection.pattern === null;
    return { ...updatedSection, signature: inheritsSignature ? null : signature };
  });
}

export function moveSection(
  sections: readonly Section[],
  fromIndex: number,
  toIndex: number,
): Section[] {
  const reorderedSections = [...sections];
  const movedSections = reorderedSections.splice(fromIndex, 1);
  reorderedSections.splice(toIndex, 0, ...movedSections);
  return reorderedSections;
}
