export * from './ExportPdfButton';
export * from './LogoRow';
