- id: grapefruit-spritzer
  name: Grapefruit Spritzer
  sourceId: original
  tags: [Spritz, Citrus, Sparkling, Brunch, Refreshing]
  glass: Wine glass
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: grapefruit, amount: 250, unit: g, note: 'Pink, scrubbed and chilled' }
    - { name: soda water, amount: 120, unit: ml, note: Chilled }
    - { name: honey, amount: 1, unit: tsp }
    - { name: ice, unit: to_taste }
    - { name: basil, amount: 1, unit: piece, note: 'Sprig, to garnish', isOptional: true }
  steps:
    - Pare a wide strip of zest from the grapefruit and cut a thin slice for the glass, then juice the rest.
    - Grind the zest into the honey with a muddler for 20 seconds, until the honey smells strongly of it.
    - Stir in the juice until the honey has dissolved, and strain into a wine glass full of ice.
    - Top with the soda water and add the grapefruit slice and basil.
  servingTip: Barely sweet, it is light enough to go with smoked salmon or avocado toast.
  info: Most of a grapefruit's perfume is in its skin, and honey picks up that oil well. Grapefruit interferes with a number of prescription medicines, so use oranges if your label warns against it.
  illustrationSpec:
    colors: ['#FEC9B8', '#F7836F']
    texture: cloudy
    ice: cubed
    garnishes: [basil]
    inclusions: [grapefruit]
    effects: [bubbles]

- id: cranberry-rosemary-spritzer
  name: Cranberry Rosemary Spritzer
  sourceId: original
  tags: [Spritz, Berry, Herbal, Holiday, Sparkling]
  glass: Wine glass
  servings: 4
  prepMinutes: 55
  ingredients:
    - { name: cranberries, amount: 200, unit: g, note: 'Fresh or frozen, plus a few to garnish' }
    - { name: rosemary, amount: 4, unit: g, note: 'Sprigs, plus more to garnish' }
    - { name: soda water, amount: 600, unit: ml, note: Chilled }
    - { name: orange juice, amount: 60, unit: ml }
    - { name: sugar, amount: 90, unit: g }
    - { name: water, amount: 240, unit: ml }
    - { name: ice, unit: to_taste }
  steps:
    - Simmer the cranberries, sugar and water for 6 minutes, until most of the berries have popped.
    - Push the rosemary under the surface, cover and leave off the heat for 10 minutes.
    - Let it drip through a sieve without pressing, add the orange juice and chill for 30 minutes.
    - Divide among ice-filled wine glasses, stir in the soda water and garnish with rosemary and raw cranberries.
  servingTip: Greet Thanksgiving guests with it, and spoon the berries left in the sieve over a baked Brie.
  info: Cranberries are loaded with pectin. Cook them too long or force them through the sieve and the syrup will set like sauce as it cools; a splash of warm water loosens it again.
  illustrationSpec:
    colors: ['#F2707F', '#C4163A']
    texture: clear
    ice: cubed
    garnishes: [rosemary]
    inclusions: [cranberry]
    effects: [bubbles]

- id: cucumber-cooler
  name: Cucumber Cooler
  sourceId: traditional
  tags: [Refreshing, Green, Highball, Sparkling, Summer]
  glass: Collins
  servings: 1
  prepMinutes: 10
  ingredients:
    - { name: cucumber, amount: 150, unit: g, note: 'Thin-skinned, plus slices to garnish' }
    - { name: lime juice, amount: 22.5, unit: ml }
    - { name: soda water, amount: 120, unit: ml, note: Chilled }
    - { name: simple syrup, amount: 22.5, unit: ml }
    - { name: salt, unit: to_taste }
    - { name: ice, unit: to_taste }
    - { name: mint, amount: 1, unit: piece, note: 'Sprig, to garnish', isOptional: true }
  steps:
    - Grate the cucumber, skin and all, into a sieve over a bowl. Toss with a small pinch of salt and leave for 5 minutes.
    - Squeeze the shreds hard in your fist to get out all the bright green juice.
    - Stir in the lime juice and simple syrup, and pour over ice layered with cucumber slices.
    - Fill up with the soda water and add the mint.
  servingTip: Reach for it when the food is hot, whether that is a Thai salad or a vindaloo.
  info: A box grater gets much more out of a cucumber than a muddler does. Taste the stem end first and cut it away if it is bitter, because the juice will magnify that.
  illustrationSpec:
    colors: ['#DDF3C0', '#98D273']
    texture: cloudy
    ice: cubed
    garnishes: [cucumber, mint]
    inclusions: [cucumber]
    effects: [bubbles, straw]

- id: elderflower-fizz
  name: Elderflower Fizz
  aliases: [Elderflower Pressé]
  sourceId: traditional
  tags: [Floral, Sparkling, Summer, Kid-friendly]
  glass: Flute
  servings: 1
  prepMinutes: 2
  ingredients:
    - { name: elderflower cordial, amount: 22.5, unit: ml }
    - { name: sparkling mineral water, amount: 150, unit: ml, note: Very cold }
    - { name: lemon juice, amount: 7.5, unit: ml, note: Strained }
    - { name: raspberries, amount: 2, unit: piece, note: 'Frozen, to garnish', isOptional: true }
  steps:
    - Roll the elderflower cordial and lemon juice around the bottom of a cold flute to combine them.
    - Add half of the mineral water, wait for the bubbles to calm, then add the rest.
    - Drop in the frozen raspberries, which keep it cool without watering it down.
  servingTip: Pour it at a garden party, with cucumber sandwiches and scones.
  info: At British weddings this is the usual alternative to Champagne, and it has something of the scent of Muscat grapes. Cordials differ in strength, so start with less if yours is meant to be diluted ten to one.
  illustrationSpec:
    colors: ['#FCFBE6', '#F1EDB9']
    texture: clear
    inclusions: [raspberry]
    effects: [bubbles]

- id: pomegranate-sparkler
  name: Pomegranate Sparkler
  sourceId: original
  tags: [Sparkling, Fruity, Holiday, Winter, Kid-friendly]
  glass: Coupe
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: pomegranate juice, amount: 60, unit: ml, note: Chilled }
    - { name: ginger ale, amount: 90, unit: ml, note: Chilled }
    - { name: lime juice, amount: 7.5, unit: ml }
    - { name: orange flower water, amount: 1, unit: dash, isOptional: true }
    - { name: pomegranate seeds, amount: 2, unit: tsp, note: To garnish, isOptional: true }
    - { name: orange, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Swirl the orange flower water around a chilled coupe and flick out whatever does not cling.
    - Pour in the pomegranate juice and lime juice, then the ginger ale.
    - Scatter in the pomegranate seeds, which rise and sink as bubbles gather on them, and add the orange twist.
  servingTip: Raise it before a winter dinner of roast lamb, leaving out the seeds for very small children.
  info: Pomegranate has real tannin, so this finishes a little like a sparkling red wine. Buy pure juice, since blends padded with apple taste flat here.
  illustrationSpec:
    colors: ['#D9405C', '#96122F']
    texture: clear
    garnishes: [orange-twist]
    inclusions: [pomegranate]
    effects: [bubbles]

- id: blackberry-sage-smash
  name: Blackberry Sage Smash
  sourceId: original
  tags: [Berry, Herbal, Sparkling, Fall]
  glass: Rocks
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: blackberries, amount: 70, unit: g, note: Plus more to garnish }
    - { name: sage, amount: 1, unit: g, note: 'Leaves, plus a sprig to garnish' }
    - { name: lemon, amount: 45, unit: g, note: Cut into wedges }
    - { name: maple syrup, amount: 15, unit: ml }
    - { name: soda water, amount: 60, unit: ml, note: Chilled }
    - { name: crushed ice, unit: to_taste }
  steps:
    - Crush the lemon wedges in a shaker, then add the blackberries and maple syrup and crush again.
    - Add the sage leaves whole, with a scoop of ice, and shake for 10 seconds.
    - Strain through a sieve onto fresh crushed ice, pushing the pulp with a spoon.
    - Stir in the soda water and garnish with blackberries and the sage sprig.
  servingTip: Earthy and not very sweet, it can sit beside pork chops or a wedge of aged Gouda.
  info: Sage turns medicinal when it is pounded, so it goes in after the muddling. The ice bruises it just enough.
  illustrationSpec:
    colors: ['#A8407A', '#591646']
    texture: cloudy
    ice: crushed
    garnishes: [sage, blackberry]
    effects: [bubbles]

- id: pineapple-jalapeno-cooler
  name: Pineapple Jalapeño Cooler
  sourceId: original
  tags: [Spicy, Tropical, Highball, Sparkling]
  glass: Highball
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: pineapple juice, amount: 120, unit: ml }
    - { name: jalapeño, amount: 3, unit: slice, note: 'Seeded, plus more to garnish' }
    - { name: lime juice, amount: 22.5, unit: ml }
    - { name: cilantro, amount: 3, unit: piece, note: Sprigs }
    - { name: agave syrup, amount: 7.5, unit: ml }
    - { name: soda water, amount: 60, unit: ml, note: Chilled }
    - { name: ice, unit: to_taste }
    - { name: pineapple, amount: 1, unit: piece, note: 'Wedge, to garnish', isOptional: true }
  steps:
    - Muddle the jalapeño in the agave syrup and lime juice, then taste a drop. If it is already fierce, fish the slices out.
    - Add the pineapple juice, cilantro and ice and shake for 12 seconds.
    - Strain finely over fresh ice and add the soda water.
    - Garnish with the pineapple wedge and a ring of jalapeño as fair warning.
  servingTip: Tacos al pastor share all of its flavors and make the obvious partner.
  info: The fruit arrives first and the heat a few seconds later. Jalapeños vary enormously, hence the early taste, and their oil lingers on fingers, so wash your hands before touching your eyes.
  illustrationSpec:
    colors: ['#F8F09A', '#E6D545']
    texture: cloudy
    ice: cubed
    garnishes: [pineapple, green-chili]
    effects: [bubbles]

- id: lychee-rose-fizz
  name: Lychee Rose Fizz
  sourceId: original
  tags: [Floral, Fruity, Sparkling, Tropical]
  glass: Coupe
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: lychees, amount: 70, unit: g, note: 'Peeled and pitted, or canned' }
    - { name: rose syrup, amount: 7.5, unit: ml }
    - { name: raspberries, amount: 12, unit: g, note: Plus a whole berry to garnish }
    - { name: lemon juice, amount: 10, unit: ml }
    - { name: soda water, amount: 60, unit: ml, note: Chilled }
    - { name: ice, unit: to_taste }
    - { name: dried rose petals, unit: to_taste, note: To garnish, isOptional: true }
  steps:
    - Pound the lychees and raspberries in a shaker for 30 seconds; lychee flesh is slippery and gives up its juice slowly.
    - Add the rose syrup, lemon juice and ice, and shake for 10 seconds.
    - Press through a fine strainer into a coupe and top with the soda water.
    - Float a few rose petals and set the whole raspberry on the rim.
  servingTip: Make it for Valentine's Day, with a macaron on the side.
  info: Rose, lychee and raspberry are the trio that the Paris pastry chef Pierre Hermé made famous as Ispahan. Lychees already smell of roses, so a little syrup goes a long way.
  illustrationSpec:
    colors: ['#FDDDE4', '#F59DB6']
    texture: cloudy
    dusting: rose-petals
    garnishes: [raspberry]
    effects: [bubbles]

- id: pear-and-thyme-fizz
  name: Pear and Thyme Fizz
  sourceId: original
  tags: [Fruity, Herbal, Sparkling, Fall]
  glass: Tumbler
  servings: 1
  prepMinutes: 10
  ingredients:
    - { name: pear nectar, amount: 90, unit: ml, note: Chilled }
    - { name: thyme, amount: 0.5, unit: tsp, note: 'Leaves, plus a sprig to garnish' }
    - { name: lemon juice, amount: 15, unit: ml }
    - { name: honey, amount: 1, unit: tsp }
    - { name: hot water, amount: 22.5, unit: ml }
    - { name: soda water, amount: 90, unit: ml, note: Chilled }
    - { name: ice, unit: to_taste }
    - { name: pear, amount: 1, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Rub the thyme leaves between your fingers into a cup, add the honey and hot water, and cover with a saucer for 5 minutes.
    - Strain into a tumbler and mix in the pear nectar and lemon juice.
    - Add ice, then fold in the soda water, scooping from the bottom where the heavy nectar sits.
    - Stand the pear slice and a fresh sprig of thyme in the glass.
  servingTip: Put it on the table with blue cheese and walnuts.
  info: Pear is easily drowned out, and thyme is one of the few herbs quiet enough to season it. Lemon thyme is even better if you grow it.
  illustrationSpec:
    colors: ['#F8F3CF', '#E5DA94']
    texture: cloudy
    ice: cubed
    garnishes: [pear, thyme]
    effects: [bubbles]

- id: apple-cider-mule
  name: Apple Cider Mule
  sourceId: traditional
  tags: [Spiced, Fall, Sparkling, Fruity, Kid-friendly]
  glass: Copper mug
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: apple cider, amount: 120, unit: ml, note: Chilled }
    - { name: ginger beer, amount: 120, unit: ml, note: Chilled }
    - { name: lime juice, amount: 15, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: cinnamon stick, amount: 1, unit: piece, note: To garnish, isOptional: true }
    - { name: apple, amount: 3, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Dip the apple slices in the lime juice so that they stay white, and set them aside.
    - Pour that juice and the apple cider into a lined copper mug filled with ice, and top with the ginger beer.
    - Grate a little of the cinnamon stick over the surface, then stand it in the mug with the apple fanned beside it.
  servingTip: It is made for those warm October afternoons when mulled cider would be too much.
  info: Cider here means the fresh, unfiltered American kind, which has enough body to stand up to ginger beer. Elsewhere, buy the cloudiest apple juice on the shelf. Farm stands sometimes sell cider raw, so choose a pasteurized one for children or in pregnancy.
  illustrationSpec:
    colors: ['#EFC87E', '#D39640']
    texture: cloudy
    ice: cubed
    garnishes: [apple, cinnamon-stick]
    effects: [bubbles]

- id: yuzu-shiso-highball
  name: Yuzu Shiso Highball
  sourceId: original
  tags: [Highball, Citrus, Herbal, Sparkling]
  glass: Highball
  servings: 1
  prepMinutes: 8
  ingredients:
    - { name: yuzu juice, amount: 15, unit: ml }
    - { name: shiso, amount: 2, unit: g, note: 'Green leaves, plus another to garnish' }
    - { name: soda water, amount: 180, unit: ml, note: Very cold }
    - { name: simple syrup, amount: 15, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Tear the shiso into the yuzu juice and simple syrup, press it lightly and let it sit for 5 minutes.
    - Strain into a frozen highball glass and stack it with hard, clear ice.
    - Ease the soda water down the wall of the glass, missing the ice, and nudge the bottom cube up once.
    - Tuck in a whole shiso leaf and the lemon twist.
  servingTip: Dry and very fizzy, it does the job of a whisky highball next to karaage or sashimi.
  info: Shiso tastes somewhere between mint, basil and cumin. Check that your yuzu juice is unsalted, because many bottles are seasoned for cooking.
  illustrationSpec:
    colors: ['#F8FADC', '#E6EEA6']
    texture: clear
    ice: cubed
    garnishes: [lemon-twist]
    effects: [bubbles]

- id: blood-orange-tonic
  name: Blood Orange Tonic
  sourceId: original
  tags: [Citrus, Bitter, Highball, Aperitif, Winter]
  glass: Highball
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: blood orange juice, amount: 75, unit: ml, note: Freshly squeezed }
    - { name: tonic water, amount: 150, unit: ml, note: Chilled }
    - { name: lemon juice, amount: 7.5, unit: ml }
    - { name: black pepper, unit: to_taste, isOptional: true }
    - { name: ice, unit: to_taste }
    - { name: blood orange, amount: 1, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Sieve the blood orange juice and lemon juice into a highball glass and fill it to the top with ice.
    - Pour the tonic water very slowly onto the top cube, so that it lies in a paler layer over the crimson.
    - Give it one turn of black pepper and add the blood orange slice.
  servingTip: Stir it together as you sit down to a fennel salad or a plate of salami.
  info: Blood oranges are at their darkest in late winter, when they have a distinct taste of raspberry. Moro gives the deepest color and Tarocco the sweetest juice.
  illustrationSpec:
    colors: ['#FCD5C4', '#EE6247', '#B81D35']
    texture: cloudy
    ice: cubed
    garnishes: [orange-wheel]
    effects: [bubbles]

- id: rhubarb-fizz
  name: Rhubarb Fizz
  aliases: [Rhabarberschorle]
  sourceId: traditional
  tags: [Fruity, Sour, Sparkling, Make ahead, Kid-friendly]
  glass: Collins
  servings: 4
  prepMinutes: 80
  ingredients:
    - { name: rhubarb, amount: 400, unit: g, note: 'Reddest stalks, sliced' }
    - { name: soda water, amount: 600, unit: ml, note: Chilled }
    - { name: sugar, amount: 110, unit: g }
    - { name: lemon juice, amount: 15, unit: ml }
    - { name: water, amount: 300, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: strawberries, amount: 4, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Simmer the rhubarb with the sugar and water in a stainless steel pan for 12 minutes, until it falls into pale threads.
    - Tip it into a fine sieve and let it drain by itself for 15 minutes, which keeps the juice clear.
    - Add the lemon juice and refrigerate for 45 minutes.
    - Pour over ice, top with the soda water and put a strawberry on each rim.
  servingTip: Pour it at a spring lunch, and save the sweet pulp for tomorrow's yogurt.
  info: The color is all in the skin, so leave the stalks unpeeled; green ones taste the same but make a beige drink. Cut off and discard every bit of leaf, as rhubarb leaves are poisonous.
  illustrationSpec:
    colors: ['#FDCBD3', '#F47896']
    texture: clear
    ice: cubed
    garnishes: [strawberry]
    effects: [bubbles, straw]

- id: verjus-spritz
  name: Verjus Spritz
  aliases: [Verjuice Spritz]
  sourceId: traditional
  tags: [Spritz, Aperitif, Sour, Sparkling]
  glass: Wine glass
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: verjus, amount: 60, unit: ml, note: 'White, chilled' }
    - { name: soda water, amount: 75, unit: ml, note: Chilled }
    - { name: tonic water, amount: 45, unit: ml, note: Chilled }
    - { name: ice, unit: to_taste }
    - { name: green grapes, amount: 3, unit: piece, note: To garnish, isOptional: true }
    - { name: lemon, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Swirl the verjus with a few cubes of ice in a white wine glass.
    - Add the soda water and tonic water, then taste. A very sharp verjus may want a splash more tonic.
    - Snap the lemon twist over the top and lay a skewer of grapes across the rim.
  servingTip: Pour it wherever you would pour Sauvignon Blanc, such as with oysters or goat cheese.
  info: Verjus is pressed from unripe wine grapes and never fermented. It has the same acids as wine, which makes this the drink for someone who finds most mocktails too sweet.
  illustrationSpec:
    colors: ['#F9F7DA', '#E9E4A4']
    texture: clear
    ice: cubed
    garnishes: [green-grape, lemon-twist]
    effects: [bubbles]

- id: smoky-lapsang-sour
  name: Smoky Lapsang Sour
  aliases: [Virgin Penicillin]
  sourceId: original
  tags: [Smoky, Sour, Zero proof, Spiced]
  glass: Rocks
  servings: 1
  prepMinutes: 25
  ingredients:
    - { name: lapsang souchong, amount: 1, unit: tsp }
    - { name: lemon juice, amount: 22.5, unit: ml }
    - { name: honey, amount: 1, unit: tbsp }
    - { name: ginger, amount: 10, unit: g, note: 'Grated, plus a slice to garnish' }
    - { name: hot water, amount: 90, unit: ml }
    - { name: ice, unit: to_taste }
  steps:
    - Infuse the lapsang souchong in the hot water for 4 minutes, then strain it onto the honey and stir.
    - Refrigerate for 15 minutes, until no longer warm.
    - Shake with the lemon juice, grated ginger and plenty of ice for 15 seconds.
    - Strain finely over the largest piece of ice you have and spear the ginger slice on a pick.
  servingTip: Offer it to the Scotch drinker who is driving tonight, along with some smoked almonds.
  info: This follows the outline of a Penicillin, with tea dried over pine fires in the role of peated whisky. The ginger is left raw so that it bites.
  illustrationSpec:
    colors: ['#E8B562', '#C47F2C']
    texture: cloudy
    ice: block
    garnishes: [ginger]

- id: garden-pea-smash
  name: Garden Pea Smash
  sourceId: original
  tags: [Green, Herbal, Aperitif, Refreshing]
  glass: Rocks
  servings: 1
  prepMinutes: 7
  ingredients:
    - { name: snap peas, amount: 50, unit: g, note: 'Raw, chopped' }
    - { name: mint, amount: 6, unit: piece, note: 'Leaves, plus a sprig to garnish' }
    - { name: lemon juice, amount: 15, unit: ml }
    - { name: elderflower cordial, amount: 15, unit: ml }
    - { name: tonic water, amount: 75, unit: ml, note: Chilled }
    - { name: salt, unit: to_taste }
    - { name: ice, unit: to_taste }
  steps:
    - Pound the snap peas, pods and all, with a few grains of salt for 1 minute, until they are a wet pulp.
    - Shake the pulp with the mint leaves, lemon juice, elderflower cordial and ice for 15 seconds.
    - Strain through a fine sieve over fresh ice, pressing hard on the peas.
    - Add the tonic water and the sprig of mint.
  servingTip: Drink it while it is still bright green, with radishes, butter and salt.
  info: Raw pea pods are sweet and juicy, with a flavor closer to cucumber and cut grass than to anything cooked. Use pods that snap cleanly, since bendy ones have turned starchy.
  illustrationSpec:
    colors: ['#CDEB9A', '#84C651']
    texture: cloudy
    ice: cubed
    garnishes: [mint]
    effects: [bubbles]

- id: mango-chili-cooler
  name: Mango Chili Cooler
  sourceId: original
  tags: [Spicy, Tropical, Fruity, Summer]
  glass: Tumbler
  servings: 2
  prepMinutes: 8
  ingredients:
    - { name: mango, amount: 200, unit: g, note: Ripe flesh }
    - { name: red chili, amount: 4, unit: g, note: 'Seeded, plus more to garnish' }
    - { name: coconut water, amount: 300, unit: ml, note: Chilled }
    - { name: lime juice, amount: 30, unit: ml }
    - { name: sugar, amount: 2, unit: tsp }
    - { name: salt, unit: to_taste }
    - { name: ice, unit: to_taste }
    - {
        name: basil,
        amount: 2,
        unit: piece,
        note: 'Sprigs, preferably Thai, to garnish',
        isOptional: true,
      }
  steps:
    - Grind the chili with the sugar and a good pinch of salt until you have a damp, red paste.
    - Purée the mango with the coconut water, lime juice and half of the paste for 40 seconds.
    - Taste, wait a moment for the heat to arrive, and add as much of the remaining paste as you enjoy.
    - Pour over ice and garnish with basil and a sliver of chili.
  servingTip: Try it with grilled shrimp or chicken satay.
  info: The idea comes from the chili, sugar and salt dip sold with cut fruit in Thailand. Coconut water thins the mango to a drink without making it taste watered down.
  illustrationSpec:
    colors: ['#FFD04F', '#FB9E22']
    texture: speckled
    ice: cubed
    garnishes: [chili, basil]
    effects: [straw]
