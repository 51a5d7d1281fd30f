export * from './ExportPdfButton';
