import { $, definePluginConfig, type DefinePlugin } from '@hey-api/openapi-ts';

type ReplyParserPlugin = DefinePlugin<{ name: 'reply-parsers' }>;

const generateParsers: ReplyParserPlugin['Handler'] = ({ plugin }) => {
  const parseReply = plugin.symbol('parseReply', { external: '@/api/parseReply' });

  plugin.forEach('operation', ({ operation }) => {
    const query = { resource: 'operation', resourceId: operation.id };
    const schema = plugin.querySymbol({ ...query, category: 'schema', role: 'responses' });
    if (!schema) return;
    // The SDK plugin finds an operation's `responseTransformer` by this metadata.
    const parser = plugin.symbol(`${operation.id}ReplyParser`, {
      meta: { ...query, category: 'transform', role: 'response' },
    });
    const parseFunction = $.func()
      .async()
      .param('data', (parameter) => parameter.type('unknown'))
      .do($(parseReply).call(schema, 'data').return());
    plugin.node($.const(parser).export().assign(parseFunction));
  });
};

/**
 * Makes each generated call return `parseReply(schema, data)`. The generator's own validator
 * discards the parsed value, and with it the schema's defaults.
 */
export const defineReplyParserPlugin = definePluginConfig({
  name: 'reply-parsers',
  config: {},
  dependencies: ['zod'],
  tags: ['transformer'],
  handler: generateParsers,
} satisfies ReplyParserPlugin['Config']);
