- id: chamomile-tea
  name: Chamomile Tea
  aliases: [Té de Manzanilla]
  sourceId: traditional
  tags: [Herbal, Bedtime, Floral, Hot, Classic]
  glass: Teacup
  servings: 1
  prepMinutes: 8
  ingredients:
    - { name: chamomile, amount: 4, unit: tsp, note: Whole flowers }
    - { name: water, amount: 240, unit: ml }
    - { name: honey, amount: 1, unit: tsp, isOptional: true }
  steps:
    - Boil the water and pour it over the chamomile, pushing the flowers under as they bob up.
    - Put a saucer over the cup and steep for 5 minutes. Much longer and a bitter note creeps in.
    - Strain through a fine mesh to catch the loose petals, then add the honey.
  servingTip: Make it the last thing you do in the kitchen at night, and carry it to bed.
  info: The name comes from the Greek for earth apple, and good flowers do smell of apples and hay. Chamomile is related to ragweed, so people with that allergy sometimes react to it.
  illustrationSpec:
    colors: ['#F8E58E', '#EBC64E']
    texture: clear
    effects: [steam]

- id: peppermint-tea
  name: Peppermint Tea
  aliases: [Mint Tea]
  sourceId: traditional
  tags: [Herbal, After dinner, Hot, Classic]
  glass: Glass mug
  servings: 1
  prepMinutes: 9
  ingredients:
    - { name: peppermint tea, amount: 1, unit: tbsp }
    - { name: water, amount: 270, unit: ml }
    - { name: mint, amount: 1, unit: piece, note: 'Sprig, to garnish', isOptional: true }
  steps:
    - Crumble the peppermint between your fingers into an infuser, which breaks open the oil glands in the leaves.
    - Add the water at 95°C (205°F) and cover for 6 minutes.
    - Tip the droplets on the lid back into the mug, as they are full of mint oil, and remove the leaves.
    - Stand the fresh sprig in the tea.
  servingTip: Offer it in place of coffee after dinner, with a square of dark chocolate.
  info: Menthol is why a hot cup leaves your mouth feeling cold, and peppermint has far more of it than garden spearmint. To use fresh leaves alone, pack the mug with a whole handful.
  illustrationSpec:
    colors: ['#DDDA84', '#B4B24C']
    texture: clear
    garnishes: [mint]
    effects: [steam]

- id: ginger-tea
  name: Ginger Tea
  aliases: [Salabat]
  sourceId: traditional
  tags: [Herbal, Spicy, Hot, Winter]
  glass: Glass mug
  servings: 2
  prepMinutes: 18
  ingredients:
    - { name: ginger, amount: 45, unit: g }
    - { name: honey, amount: 4, unit: tsp }
    - { name: water, amount: 600, unit: ml }
    - { name: lemon, amount: 2, unit: slice, note: To serve, isOptional: true }
  steps:
    - Scrub the ginger and slice it into thin coins. There is no need to peel it.
    - Start it in the water from cold, bring to a boil and simmer for 12 minutes, partly covered.
    - Taste a spoonful, and carry on simmering if you want more burn.
    - Strain into mugs, stir in the honey and add a lemon slice and a coin of the ginger to each.
  servingTip: Make a double batch and keep half in the refrigerator, where it reheats well for three days.
  info: Simmering gets far more out of ginger than steeping does. Old, fibrous roots with tough skin are the hottest, while young pink-tipped ones make a milder, more lemony cup.
  illustrationSpec:
    colors: ['#F5DE8C', '#E3B84E']
    texture: cloudy
    garnishes: [lemon-wheel, ginger]
    effects: [steam]

- id: hibiscus-tea
  name: Hibiscus Tea
  aliases: [Karkadeh]
  sourceId: traditional
  tags: [Herbal, Sour, Floral, Hot]
  glass: Tea glass
  servings: 2
  prepMinutes: 10
  ingredients:
    - { name: dried hibiscus, amount: 8, unit: g }
    - { name: sugar, amount: 4, unit: tsp }
    - { name: water, amount: 420, unit: ml }
  steps:
    - Shake the hibiscus in a sieve under the tap for a moment, as it often carries sand.
    - Boil the water in a steel or enamel pan, add the hibiscus and take it off the heat. The acid would react with aluminum.
    - Steep for 6 minutes, until it is the color of red wine.
    - Strain into glasses and stir in the sugar.
  servingTip: Put out dates or a piece of syrupy basbousa, and keep it away from a white tablecloth.
  info: In Egypt and Sudan, karkadeh is drunk hot in winter and raised in toasts at weddings. It is as tart as cranberry, and the darkest, most nearly whole calyxes have the fullest flavor.
  illustrationSpec:
    colors: ['#D62E4E', '#8C1030']
    texture: clear
    effects: [steam]

- id: rooibos-tea
  name: Rooibos Tea
  aliases: [Redbush Tea]
  sourceId: traditional
  tags: [Herbal, Hot, Bedtime]
  glass: Glass mug
  servings: 2
  prepMinutes: 11
  ingredients:
    - { name: rooibos, amount: 4, unit: tsp }
    - { name: water, amount: 520, unit: ml }
    - { name: honey, amount: 2, unit: tsp, isOptional: true }
    - { name: orange, amount: 2, unit: slice, note: To serve, isOptional: true }
  steps:
    - Spoon the rooibos into a paper filter bag or a very fine infuser, since its needles slip through ordinary strainers.
    - Pour on the water at a full boil and leave for at least 7 minutes, until deep red.
    - Pour into mugs and add the honey and an orange slice.
  servingTip: Many South Africans take it with milk and sugar, exactly like black tea, and a slice of milk tart.
  info: The shrub is farmed only around the Cederberg mountains north of Cape Town. It tastes of vanilla and warm wood, has no caffeine, and is more often spoiled by too short a steep than by too long a one.
  illustrationSpec:
    colors: ['#DB6C2C', '#A03414']
    texture: clear
    garnishes: [orange-wheel]
    effects: [steam]

- id: lemongrass-tea
  name: Lemongrass Tea
  aliases: [Fever Grass Tea]
  sourceId: traditional
  tags: [Herbal, Citrus, Hot]
  glass: Glass mug
  servings: 2
  prepMinutes: 22
  ingredients:
    - { name: lemongrass, amount: 70, unit: g }
    - { name: water, amount: 600, unit: ml }
    - { name: brown sugar, amount: 2, unit: tsp, isOptional: true }
  steps:
    - Trim the lemongrass, saving a slim top for each mug. Beat the stalks with a rolling pin until they split, and cut them to fit the pan.
    - Simmer them in the water with the lid on for 8 minutes.
    - Leave off the heat for 5 minutes, until the water is a pale greenish gold.
    - Strain, sweeten with the brown sugar and stir with the saved tops.
  servingTip: In Jamaica, where the plant is called fever grass, it is a breakfast tea to have with fried dumplings.
  info: Lemongrass gives the scent of lemon with none of the sourness. If you grow it, the long leaves make an even better pot than the stalks, but mind their sharp edges.
  illustrationSpec:
    colors: ['#F0EDAE', '#D8D474']
    texture: clear
    garnishes: [lemongrass]
    effects: [steam]

- id: lemon-verbena-tea
  name: Lemon Verbena Tea
  aliases: [Verveine, Té de Cedrón]
  sourceId: traditional
  tags: [Herbal, Citrus, Hot, After dinner]
  glass: Teacup
  servings: 2
  prepMinutes: 10
  ingredients:
    - { name: lemon verbena, amount: 4, unit: g, note: Whole dried leaves }
    - { name: water, amount: 460, unit: ml }
  steps:
    - Crush the lemon verbena once in your fist and drop it into a teapot.
    - Heat the water until it shivers, about 90°C (195°F), and fill the pot.
    - Infuse with the lid on for 6 minutes, until the curled leaves have flattened, then strain.
  servingTip: French restaurants bring it at the very end of a long dinner, with a thin almond tuile.
  info: This South American shrub smells more like lemon drops than a lemon does, and needs no sweetening. Check that you are buying lemon verbena and not common vervain, a bitter herb with a similar name.
  illustrationSpec:
    colors: ['#E9EBA2', '#CBD26A']
    texture: clear
    effects: [steam]

- id: linden-tea
  name: Linden Tea
  aliases: [Tilleul, Ihlamur]
  sourceId: traditional
  tags: [Herbal, Floral, Hot, Bedtime]
  glass: Teacup
  servings: 2
  prepMinutes: 13
  ingredients:
    - { name: linden flowers, amount: 5, unit: g, note: With their leafy bracts }
    - { name: water, amount: 480, unit: ml }
    - { name: honey, amount: 1, unit: tsp, isOptional: true }
    - { name: lemon, amount: 2, unit: slice, note: To serve, isOptional: true }
  steps:
    - Fold the linden flowers loosely into a roomy pot, bracts and all.
    - Cover with the water, just off the boil, and wrap the pot in a towel for 10 minutes.
    - Strain when it is golden and feels slightly silky, and offer the honey and lemon.
  servingTip: Dip a madeleine in it, since this is the very tea that Proust's narrator remembers from his aunt's room.
  info: Linden, or lime blossom, has nothing to do with the citrus; it is the tree that perfumes European streets in June. Left to stand, the tea turns a rosy red, which is normal.
  illustrationSpec:
    colors: ['#F5D986', '#E6B050']
    texture: clear
    garnishes: [lemon-wheel]
    effects: [steam]

- id: rose-hip-tea
  name: Rose Hip Tea
  aliases: [Hagebuttentee]
  sourceId: traditional
  tags: [Herbal, Fruity, Hot, Fall]
  glass: Glass mug
  servings: 2
  prepMinutes: 30
  ingredients:
    - { name: dried rose hips, amount: 22, unit: g }
    - { name: honey, amount: 1, unit: tbsp }
    - { name: water, amount: 620, unit: ml }
  steps:
    - Crack the rose hips in a mortar if they are whole, or they will give up almost nothing.
    - Simmer them in the water, covered, for 12 minutes, then let them sit for 8 minutes.
    - Pour through a paper coffee filter to remove the fine hairs inside the fruit, which irritate the throat.
    - Stir in the honey.
  servingTip: Take it in a thermos on a fall hike, with bread and cheese.
  info: Pure rose hip tea is orange and gently tangy, like dried apple, and tastes nothing like roses. The bright red, sour kind from a bag is mostly hibiscus.
  illustrationSpec:
    colors: ['#EC8C48', '#C8502A']
    texture: clear
    effects: [steam]

- id: fennel-tea
  name: Fennel Tea
  aliases: [Saunf Tea]
  sourceId: traditional
  tags: [Herbal, After dinner, Hot]
  glass: Teacup
  servings: 1
  prepMinutes: 11
  ingredients:
    - { name: fennel seeds, amount: 1.5, unit: tsp }
    - { name: water, amount: 240, unit: ml }
    - { name: orange peel, amount: 1, unit: piece, note: Thin strip, isOptional: true }
  steps:
    - Press the fennel seeds under a heavy pan until they crack, just before you brew.
    - Put them in a small pot with the orange peel and add the water, boiling.
    - Cover for 8 minutes and strain. It will be very pale but full of flavor.
  servingTip: It freshens the mouth after a garlicky dinner.
  info: Fennel makes a soft, naturally sweet tea with a light licorice taste, and the greenest seeds are the sweetest. European regulators advise against it for children under four and during pregnancy or breastfeeding.
  illustrationSpec:
    colors: ['#F3EDB4', '#E0D47E']
    texture: clear
    garnishes: [orange-twist]
    effects: [steam]

- id: chrysanthemum-tea
  name: Chrysanthemum Tea
  aliases: [Juhua Cha]
  sourceId: traditional
  tags: [Herbal, Floral, Hot, Regional]
  glass: Tea bowl
  servings: 3
  prepMinutes: 9
  ingredients:
    - { name: dried chrysanthemum, amount: 5, unit: g }
    - { name: rock sugar, amount: 12, unit: g, note: Small pieces, isOptional: true }
    - { name: water, amount: 560, unit: ml }
    - { name: goji berries, amount: 2, unit: tsp, isOptional: true }
  steps:
    - Heat the water to 95°C (205°F). Splash a little over the chrysanthemum in a glass pot and pour it off to remove any dust.
    - Add the rock sugar and goji berries and fill the pot.
    - Wait 5 minutes while the flowers reopen, then swirl to spread the sugar and pour.
  servingTip: Keep topping up the pot through a meal of roast meats or Sichuan food.
  info: The tea tastes of honey with a cool, faintly bitter finish, and white flowers are milder than yellow. Use only blooms sold for tea, never a florist's, and skip it if you are allergic to daisies or ragweed.
  illustrationSpec:
    colors: ['#FAEC9E', '#EFD358']
    texture: clear
    effects: [steam]

- id: greek-mountain-tea
  name: Greek Mountain Tea
  aliases: [Tsai tou Vounou, Shepherd's Tea]
  sourceId: traditional
  tags: [Herbal, Regional, Hot, Winter]
  glass: Glass mug
  servings: 2
  prepMinutes: 13
  ingredients:
    - { name: Greek mountain tea, amount: 8, unit: g }
    - { name: water, amount: 560, unit: ml }
    - { name: honey, amount: 2, unit: tsp, note: Thyme honey if possible, isOptional: true }
    - { name: lemon wedge, amount: 2, unit: piece, note: To serve, isOptional: true }
  steps:
    - Snap the mountain tea into finger lengths, using stems, leaves and flowers alike.
    - Drop it into the water as it boils and simmer for 3 minutes.
    - Cover and rest for 6 minutes, until the woolly pieces are waterlogged.
    - Strain, then add the honey and a squeeze of lemon.
  servingTip: Greeks have it for a light supper with rusks, feta and olives.
  info: Sideritis grows on dry, rocky slopes across Greece and the Balkans and is sold in whole bunches. The flavor falls somewhere among sage, chamomile and lemon, and it has no caffeine.
  illustrationSpec:
    colors: ['#EDDC7E', '#D2B644']
    texture: clear
    garnishes: [lemon-wedge]
    effects: [steam]

- id: tulsi-tea
  name: Tulsi Tea
  aliases: [Holy Basil Tea]
  sourceId: traditional
  tags: [Herbal, Spiced, Hot]
  glass: Tea glass
  servings: 2
  prepMinutes: 11
  ingredients:
    - { name: tulsi, amount: 2, unit: tbsp, note: Dried }
    - { name: ginger, amount: 5, unit: g, note: Thinly sliced }
    - { name: water, amount: 440, unit: ml }
    - { name: honey, amount: 2, unit: tsp, isOptional: true }
  steps:
    - Bring the water to a boil with the ginger.
    - Add the tulsi, let it bubble for 1 minute, then cover and turn off the heat.
    - After 5 minutes, strain into glasses and sweeten with the honey.
  servingTip: Have it early in the morning, or in the evening when another chai would be one too many.
  info: Holy basil grows in the courtyards of many Hindu homes, where it is revered. It tastes of clove and pepper, so Italian basil will not do; with fresh tulsi, use three times as much.
  illustrationSpec:
    colors: ['#DCC468', '#B69838']
    texture: clear
    effects: [steam]

- id: lavender-lemon-balm-tea
  name: Lavender Lemon Balm Tea
  sourceId: original
  tags: [Herbal, Floral, Bedtime, Hot]
  glass: Teacup
  servings: 2
  prepMinutes: 11
  ingredients:
    - { name: lemon balm, amount: 15, unit: g, note: Fresh }
    - { name: dried lavender, amount: 0.5, unit: tsp }
    - { name: water, amount: 480, unit: ml }
    - { name: honey, amount: 2, unit: tsp, isOptional: true }
    - { name: lavender, amount: 2, unit: piece, note: 'Sprigs, to garnish', isOptional: true }
  steps:
    - Tear the lemon balm into a teapot, tender stems included, and add the water at 90°C (195°F).
    - Steep for 5 minutes on its own.
    - Sprinkle in the lavender and allow just 2 minutes more, since it works much faster.
    - Strain the whole pot at once, stir in the honey and rest a lavender sprig on each cup.
  servingTip: Pick the leaves on a summer evening and drink it outside as the light goes.
  info: Lemon balm is mild and green, and a little lavender gives it a backbone. It loses most of its scent when dried, so this is a tea for anyone whose garden it has overrun.
  illustrationSpec:
    colors: ['#E9ECB6', '#C9D488']
    texture: clear
    garnishes: [lavender]
    effects: [steam]

- id: nettle-tea
  name: Nettle Tea
  sourceId: traditional
  tags: [Herbal, Green, Hot, Savory]
  glass: Mug
  servings: 1
  prepMinutes: 10
  ingredients:
    - { name: dried nettle, amount: 2, unit: tbsp }
    - { name: water, amount: 280, unit: ml }
    - { name: lemon wedge, amount: 1, unit: piece, isOptional: true }
  steps:
    - Put the nettle in a large infuser, since the fluffy leaves swell a good deal.
    - Pour the water over it, boiling, and steep for 7 minutes, to a dark olive green.
    - Press the leaves as you lift them out, and brighten the cup with the lemon.
  servingTip: Its brothy taste suits a savory snack, such as buttered rye bread.
  info: Expect something between spinach and green tea. Drying takes away the sting; if you pick your own, wear gloves and take only the young spring tops, well away from roads and sprayed fields.
  illustrationSpec:
    colors: ['#BCC066', '#878F38']
    texture: clear
    garnishes: [lemon-wedge]
    effects: [steam]

- id: sobacha
  name: Sobacha
  aliases: [Buckwheat Tea, Memil-cha]
  sourceId: traditional
  tags: [Herbal, Nutty, Hot, Regional]
  glass: Tea bowl
  servings: 2
  prepMinutes: 8
  ingredients:
    - { name: roasted buckwheat, amount: 4, unit: tsp }
    - { name: water, amount: 420, unit: ml }
  steps:
    - Put the roasted buckwheat loose in a teapot and pour in the water at a full boil.
    - Steep for 4 minutes, until the grains have plumped and the tea is clear yellow.
    - Give the pot a swirl and pour, keeping the grains for one more infusion.
  servingTip: When the pot is finished, eat the softened groats on rice or oatmeal.
  info: Soba restaurants in Japan often pour this while you wait, and it smells like cookies baking. It has no caffeine and buckwheat is not a wheat, but it is a serious allergen for some people.
  illustrationSpec:
    colors: ['#F2DA82', '#DDB548']
    texture: clear
    effects: [steam]

- id: te-de-canela
  name: Té de Canela
  aliases: [Cinnamon Tea]
  sourceId: traditional
  tags: [Herbal, Spiced, Hot, Regional, Winter]
  glass: Mug
  servings: 4
  prepMinutes: 30
  ingredients:
    - { name: cinnamon stick, amount: 15, unit: g, note: Mexican or Ceylon }
    - { name: water, amount: 1100, unit: ml }
    - { name: sugar, amount: 2, unit: tbsp, isOptional: true }
  steps:
    - Split the cinnamon sticks lengthwise with your thumbs and put them in a pot with the water.
    - Bring to a boil, then simmer for 12 minutes.
    - Cover and leave for 10 minutes, during which it darkens from amber to red.
    - Ladle into mugs and taste before adding the sugar, as the bark is sweet in itself.
  servingTip: Add a splash of milk and serve it with pan dulce in the evening.
  info: Many Mexican families brew a pot of this on cold nights. Use soft, papery canela, because hard cassia sticks are harsher and much higher in coumarin, which can harm the liver in large daily amounts.
  illustrationSpec:
    colors: ['#CC6532', '#93341A']
    texture: clear
    garnishes: [cinnamon-stick]
    effects: [steam]

- id: dried-lime-tea
  name: Dried Lime Tea
  aliases: [Chai Noomi Basra, Loomi Tea]
  sourceId: traditional
  tags: [Herbal, Sour, Citrus, Hot, Regional]
  glass: Tea glass
  servings: 4
  prepMinutes: 15
  ingredients:
    - { name: dried lime, amount: 15, unit: g, note: Whole }
    - { name: sugar, amount: 3, unit: tbsp }
    - { name: water, amount: 680, unit: ml }
  steps:
    - Crack each dried lime under the heel of your hand and break it into shards.
    - Pick out every seed, since they make the tea bitter.
    - Simmer the shells and their black pulp in the water for 8 minutes.
    - Strain right away and add the sugar until the sourness is pleasant.
  servingTip: Pour it into small glasses after a heavy dish of lamb and rice.
  info: Iraqis also call it simply hamidh, meaning sour. Drying in the sun gives the limes a musky, almost fermented depth, and tan ones make a gentler tea than black. Without a scale, allow a small one for each glass.
  illustrationSpec:
    colors: ['#D9A444', '#A66A20']
    texture: clear
    effects: [steam]

- id: yuja-cha
  name: Yuja-cha
  aliases: [Korean Citron Tea, Yuzu Tea]
  sourceId: traditional
  tags: [Citrus, Herbal, Hot, Winter, Kid-friendly]
  glass: Glass mug
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: yuja marmalade, amount: 2, unit: tbsp }
    - { name: hot water, amount: 220, unit: ml }
  steps:
    - With a clean, dry spoon, dig down in the jar of yuja marmalade so that you get both peel and syrup, and put it in a mug.
    - Add the hot water at about 85°C (185°F) and stir until the jelly melts.
    - Let the shreds of peel soften for 1 minute.
  servingTip: Keep the spoon, because the candied peel at the bottom is meant to be eaten.
  info: Yuja is the Korean name for yuzu, which is sliced and packed in sugar in late fall to last the winter. Look for a jar that is at least half fruit, as cheaper ones are mostly syrup.
  illustrationSpec:
    colors: ['#FCE37C', '#F5B92E']
    texture: cloudy
    effects: [steam]

- id: daechu-cha
  name: Daechu-cha
  aliases: [Jujube Tea, Red Date Tea]
  sourceId: traditional
  tags: [Herbal, Fruity, Hot, Regional, Winter]
  glass: Tea bowl
  servings: 4
  prepMinutes: 100
  ingredients:
    - { name: jujubes, amount: 160, unit: g }
    - { name: ginger, amount: 15, unit: g, note: Sliced }
    - { name: water, amount: 1400, unit: ml }
    - { name: honey, unit: to_taste, isOptional: true }
    - { name: pine nuts, amount: 2, unit: tsp, note: To garnish, isOptional: true }
  steps:
    - Scrub the wrinkles of the jujubes clean and slit each one to the pit.
    - Simmer with the ginger in the water, covered, for 1 hour, until they collapse when pressed.
    - Discard the ginger and rub the fruit through a sieve back into the liquid, leaving the skins and pits behind.
    - Cook uncovered for 10 minutes, stirring, until slightly thick. Add honey only if it needs it.
    - Ladle into cups and float a few pine nuts on each.
  servingTip: Serve it as Seoul's old teahouses do, with a spoon and a piece of yakgwa honey pastry.
  info: Pushing the pulp through the sieve is what turns a thin infusion into this velvety, baked-apple drink. It keeps for four days in the refrigerator.
  illustrationSpec:
    colors: ['#B4602E', '#7A3418']
    texture: cloudy
    dusting: nuts
    effects: [steam]

- id: turkish-apple-tea
  name: Turkish Apple Tea
  aliases: [Elma Çayı]
  sourceId: traditional
  tags: [Herbal, Fruity, Hot, Fall, Kid-friendly]
  glass: Tea glass
  servings: 5
  prepMinutes: 30
  ingredients:
    - { name: dried apples, amount: 80, unit: g, note: Chopped }
    - { name: cinnamon stick, amount: 1, unit: piece }
    - { name: sugar, amount: 2, unit: tbsp }
    - { name: cloves, amount: 2, unit: piece }
    - { name: lemon juice, amount: 15, unit: ml }
    - { name: water, amount: 950, unit: ml }
    - { name: apple, amount: 5, unit: slice, note: 'Fresh, to garnish', isOptional: true }
  steps:
    - Simmer the dried apples, cinnamon and cloves in the water for 18 minutes, with the lid ajar, until the fruit is swollen and soft.
    - Strain, leaning on the apples with a ladle to get back what they have soaked up.
    - Stir in the sugar and lemon juice and pour into tulip glasses, each with a fresh apple slice.
  servingTip: Hand it to children while the adults have black tea, with a slice of plain cake.
  info: The apple tea that Istanbul's shopkeepers press on visitors is usually a sweet-sour instant powder. Dried fruit makes a rounder, more truly apple cup, and the lemon supplies the tang that travelers remember.
  illustrationSpec:
    colors: ['#F3C566', '#DE9634']
    texture: clear
    garnishes: [apple]
    effects: [steam]

- id: honey-citrus-mint-tea
  name: Honey Citrus Mint Tea
  aliases: [Medicine Ball]
  sourceId: traditional
  tags: [Citrus, Sweet, Hot, Winter]
  glass: Glass mug
  servings: 1
  prepMinutes: 8
  ingredients:
    - { name: lemonade, amount: 120, unit: ml, note: Still }
    - { name: green tea, amount: 1, unit: tsp }
    - { name: mint, amount: 3, unit: g, note: Sprigs }
    - { name: peach nectar, amount: 30, unit: ml }
    - { name: honey, amount: 2, unit: tsp }
    - { name: hot water, amount: 180, unit: ml }
    - { name: lemon, amount: 1, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Steep the green tea and mint in the hot water at 80°C (175°F) for 3 minutes.
    - Meanwhile, warm the lemonade and peach nectar in a small pan until they steam.
    - Strain the tea into a mug, add the hot lemonade and stir in the honey.
    - Return a mint sprig to the mug with the lemon slice.
  servingTip: Bring it to someone who is spending the day on the sofa under a blanket.
  info: Starbucks customers made up the order and its nickname, and it later joined the menu. It is a comfort and not a medicine, and the green tea gives it a little caffeine.
  illustrationSpec:
    colors: ['#F7DC78', '#EBB23E']
    texture: cloudy
    garnishes: [lemon-wheel, mint]
    effects: [steam]

- id: oksusu-cha
  name: Oksusu-cha
  aliases: [Roasted Corn Tea]
  sourceId: traditional
  tags: [Herbal, Nutty, Hot, Regional, Kid-friendly]
  glass: Tea bowl
  servings: 5
  prepMinutes: 28
  ingredients:
    - { name: roasted corn tea, amount: 60, unit: g }
    - { name: water, amount: 1200, unit: ml }
  steps:
    - Rinse the roasted corn briefly to wash off any charred chaff.
    - Boil it in the water for 5 minutes, then cover and simmer on low for 15 minutes, until some of the kernels split.
    - Strain into a kettle when it is a light gold.
  servingTip: Pour it warm throughout a Korean meal in place of water, as it soothes the heat of kimchi stew.
  info: It tastes faintly of popcorn and is sweet without any sugar or caffeine. Many households mix in roasted barley, whose slight bitterness balances the corn.
  illustrationSpec:
    colors: ['#F1D27A', '#D9A840']
    texture: clear
    effects: [steam]

- id: rosebud-tea
  name: Rosebud Tea
  aliases: [Rose Tea]
  sourceId: traditional
  tags: [Herbal, Floral, Hot]
  glass: Teacup
  servings: 1
  prepMinutes: 9
  ingredients:
    - { name: dried rosebuds, amount: 3, unit: g, note: Food grade }
    - { name: water, amount: 240, unit: ml }
    - { name: rock sugar, amount: 4, unit: g, isOptional: true }
  steps:
    - Pinch each of the rosebuds at its base to loosen the petals, and put them in a cup with the rock sugar.
    - Add the water at 85°C (185°F); at a boil it bleaches them and drives off the scent.
    - Cover for 5 minutes, then drink with the buds still floating.
  servingTip: A few pistachios or a piece of nougat is all the company it wants.
  info: Rosebuds are brewed this way in both China and Iran. Expect a pale gold cup with more scent than taste. Buy buds sold for tea, since florists' roses and potpourri are treated with chemicals.
  illustrationSpec:
    colors: ['#F9E6C4', '#F0C6A4']
    texture: clear
    dusting: rose-petals
    effects: [steam]

- id: ahweh-bayda
  name: Ahweh Bayda
  aliases: [Lebanese White Coffee, Café Blanc]
  sourceId: traditional
  tags: [Floral, Herbal, Hot, Regional, After dinner]
  glass: Tea glass
  servings: 2
  prepMinutes: 4
  ingredients:
    - { name: orange flower water, amount: 2, unit: tsp }
    - { name: water, amount: 280, unit: ml }
    - { name: sugar, amount: 1, unit: tsp, isOptional: true }
    - { name: orange peel, amount: 2, unit: piece, note: 'Slivers, to garnish', isOptional: true }
  steps:
    - Boil the water with the sugar in a small coffee pot.
    - Take it off the flame before adding the orange flower water, whose perfume would boil away.
    - Pour at once into small glasses, each with a sliver of orange peel.
  servingTip: Offer it alongside real coffee after a long mezze, for guests who want to sleep.
  info: Beirut's white coffee contains neither coffee nor milk, only the distilled scent of bitter orange blossoms. Brands vary a lot in strength, so start with half the amount if yours comes in a tiny bottle.
  illustrationSpec:
    colors: ['#FCF8EA', '#F5ECCE']
    texture: clear
    garnishes: [orange-twist]
    effects: [steam]

- id: ainar
  name: Ainar
  aliases: [Lebanese Spiced Tea]
  sourceId: traditional
  tags: [Spiced, Herbal, Nutty, Hot, Regional]
  glass: Teacup
  servings: 4
  prepMinutes: 28
  ingredients:
    - { name: anise seeds, amount: 1, unit: tbsp }
    - { name: cinnamon stick, amount: 9, unit: g }
    - { name: walnuts, amount: 30, unit: g, note: Chopped }
    - { name: caraway seeds, amount: 1, unit: tsp }
    - { name: pine nuts, amount: 15, unit: g }
    - { name: nutmeg, unit: to_taste, isOptional: true }
    - { name: sugar, amount: 3, unit: tbsp }
    - { name: water, amount: 950, unit: ml }
  steps:
    - Put the anise, cinnamon, caraway and a few gratings of nutmeg in a pot with the water.
    - Simmer, half covered, for 20 minutes, until it is a deep reddish brown.
    - Strain and sweeten with the sugar.
    - Put a spoonful of walnuts and pine nuts in each cup and pour the tea over them.
  servingTip: Lay a teaspoon on every saucer for the nuts, which soften as they soak.
  info: Lebanese families keep a pot of ainar going for the visitors who come to see a new baby. There are no tea leaves in it, and the spices can be boiled a second time.
  illustrationSpec:
    colors: ['#C67434', '#8E421A']
    texture: clear
    dusting: nuts
    garnishes: [cinnamon-stick]
    effects: [steam]
