- id: frozen-lemonade
  name: Frozen Lemonade
  aliases: [Lemonade Slush]
  sourceId: traditional
  tags: [Frozen, Classic, Citrus, Summer, Kid-friendly]
  glass: Tumbler
  servings: 2
  prepMinutes: 8
  ingredients:
    - { name: lemon, amount: 200, unit: g, note: 'Scrubbed, plus slices to garnish' }
    - { name: sugar, amount: 85, unit: g }
    - { name: ice, amount: 380, unit: g }
    - { name: water, amount: 120, unit: ml, note: Cold }
  steps:
    - Grate half of the lemon zest into a blender and squeeze in all of the juice.
    - Add the sugar and water and run it for 30 seconds, since the sugar will not dissolve once the ice is in.
    - Add the ice, pulse until the big pieces are gone, then blend on high for 20 seconds, until it looks like wet snow.
    - Scoop into cold tumblers and add the lemon slices.
  servingTip: In Rhode Island it comes in a paper cup that you squeeze and sip from, and a straw marks you as a tourist.
  info: Sugar does more than sweeten here, for it keeps the ice crystals loose and drinkable. Cut it back very far and you get a hard white lump floating in sour juice.
  illustrationSpec:
    colors: ['#FFFDE6', '#FCF1A6']
    texture: frozen
    garnishes: [lemon-wheel]

- id: frosted-lemonade
  name: Frosted Lemonade
  sourceId: traditional
  tags: [Frozen, Creamy, Dessert, Kid-friendly]
  glass: Milkshake glass
  servings: 2
  prepMinutes: 25
  ingredients:
    - { name: vanilla ice cream, amount: 340, unit: g }
    - { name: lemon juice, amount: 90, unit: ml }
    - { name: sugar, amount: 35, unit: g }
    - { name: water, amount: 180, unit: ml }
    - { name: lemon, amount: 2, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Stir the sugar into the lemon juice and water to make a very tart lemonade.
    - Put it in the freezer with the glasses for 20 minutes, so that it will not melt the ice cream.
    - Blend it with the ice cream on low for 15 seconds, only until the last lump disappears.
    - Pour into the frosty glasses and garnish with the lemon slices.
  servingTip: Pair it with a fried chicken sandwich and waffle fries.
  info: Lighter than a milkshake and much tangier, this was made popular by the Chick-fil-A chain. An inexpensive, airy ice cream comes closer to the soft-serve original than a dense premium one.
  illustrationSpec:
    colors: ['#FFFCEB', '#FCF0BC']
    texture: creamy
    garnishes: [lemon-wheel]
    effects: [straw]

- id: whipped-lemonade
  name: Whipped Lemonade
  aliases: [Creamy Lemonade]
  sourceId: traditional
  tags: [Frozen, Creamy, Dessert, Sweet, Kid-friendly]
  glass: Can glass
  servings: 2
  prepMinutes: 10
  ingredients:
    - { name: lemon juice, amount: 90, unit: ml }
    - { name: heavy cream, amount: 120, unit: ml, note: Cold }
    - { name: sweetened condensed milk, amount: 105, unit: ml }
    - { name: ice, amount: 300, unit: g }
    - { name: graham crackers, amount: 8, unit: g, note: 'Crushed, to garnish', isOptional: true }
    - { name: lemon, amount: 2, unit: piece, note: 'Twists, to garnish', isOptional: true }
  steps:
    - Whip the cream in a large bowl for 2 minutes, until it holds soft peaks, and set a few spoonfuls aside.
    - Blend the lemon juice, condensed milk and ice for 30 seconds to a fine slush.
    - Fold the slush into the bowl of cream with a spatula, stopping while it is still billowy.
    - Spoon into glasses and top with the reserved cream, the cracker crumbs and the lemon twists.
  servingTip: Serve it as the dessert itself on a night too hot for baking.
  info: This spread through social media in 2021, and it tastes like lemon icebox pie. Folding by hand keeps the air in; whipped cream run through a blender goes flat or turns to flecks of butter.
  illustrationSpec:
    colors: ['#FFFBE2', '#FDEFB0']
    texture: frozen
    topping: whipped-cream
    dusting: crumbs
    garnishes: [lemon-twist]
    effects: [straw]

- id: limonana
  name: Limonana
  aliases: [Mint Lemonade, Limon Nana]
  sourceId: traditional
  tags: [Frozen, Herbal, Regional, Refreshing, Kid-friendly]
  glass: Collins
  servings: 2
  prepMinutes: 8
  ingredients:
    - { name: mint, amount: 18, unit: g, note: 'Spearmint, plus sprigs to garnish' }
    - { name: lemon juice, amount: 105, unit: ml }
    - { name: sugar, amount: 75, unit: g }
    - { name: water, amount: 210, unit: ml, note: Cold }
    - { name: ice, amount: 280, unit: g }
    - { name: orange flower water, amount: 0.25, unit: tsp, isOptional: true }
    - { name: lemon, amount: 2, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Pick the mint leaves from their stems, which are bitter and would leave strings.
    - Blend the leaves with the lemon juice, sugar, water and orange flower water for 45 seconds, until the flecks are as fine as dust.
    - Add the ice and blend for 20 seconds to a loose, pourable slush.
    - Fill tall glasses and garnish with mint and lemon.
  servingTip: Bring it out with shawarma or a table of mezze, while it is still vivid green.
  info: The name joins the words for lemon and mint in both Arabic and Hebrew, and cafés serve it from the Levant to the Gulf. Use spearmint, as this much peppermint would taste like mouthwash.
  illustrationSpec:
    colors: ['#CDEBA2', '#7FC457']
    texture: frozen
    garnishes: [mint, lemon-wheel]
    effects: [straw]

- id: frozen-strawberry-lemonade
  name: Frozen Strawberry Lemonade
  sourceId: traditional
  tags: [Frozen, Berry, Summer, Kid-friendly]
  glass: Jar
  servings: 2
  prepMinutes: 10
  ingredients:
    - { name: strawberries, amount: 160, unit: g, note: 'Hulled and cold, plus more to garnish' }
    - { name: lemon juice, amount: 90, unit: ml }
    - { name: sugar, amount: 85, unit: g }
    - { name: water, amount: 90, unit: ml, note: Cold }
    - { name: ice, amount: 340, unit: g }
  steps:
    - Purée the strawberries with a quarter of the sugar for 20 seconds. Pour the sauce into a cup and rinse the blender with cold water.
    - Whirl the remaining sugar with the lemon juice and water until dissolved, then add the ice and blend for 30 seconds, until stiff.
    - Spoon sauce and slush into the jars in alternating layers.
    - Drag a straw up the side once to marble them, and add a whole strawberry.
  servingTip: Move the straw up and down as you drink to choose between sweet and sour.
  info: Keeping the berries apart as a ripple lets each flavor stay distinct. When you are in a hurry, use frozen strawberries, halve the ice and blend everything at once.
  illustrationSpec:
    colors: ['#FFF6D2', '#F7728A', '#FEE9C4', '#E93556']
    texture: frozen
    garnishes: [strawberry]
    effects: [straw]

- id: granizado-de-limon
  name: Granizado de Limón
  aliases: [Spanish Lemon Slush]
  sourceId: traditional
  tags: [Frozen, Regional, Citrus, Make ahead, Kid-friendly]
  glass: Highball
  servings: 4
  prepMinutes: 220
  ingredients:
    - { name: lemon, amount: 400, unit: g, note: 'Scrubbed, plus slices to garnish' }
    - { name: sugar, amount: 160, unit: g }
    - { name: cinnamon stick, amount: 1, unit: piece }
    - { name: water, amount: 780, unit: ml }
    - { name: ground cinnamon, unit: to_taste, note: For dusting, isOptional: true }
  steps:
    - Pare half of the lemons and simmer the peel with the sugar, cinnamon stick and a third of the water for 5 minutes.
    - Cool for 20 minutes, add the remaining water and the juice of all the lemons, and strain into a wide, shallow container.
    - Freeze for 60 minutes, then scrape the frozen edges into the middle with a fork.
    - Scrape again every 30 minutes, about four times, until it is all fine crystals but still wet enough to pour.
    - Spoon into glasses, dust with ground cinnamon and add the lemon slices.
  servingTip: Take it on the evening stroll, or pour cold black coffee over it as some Spaniards do.
  info: Every ice cream parlor on Spain's Mediterranean coast has a tank of this turning in summer. It is wetter than Sicilian granita and meant for a straw. If it freezes solid, give it a quarter of an hour on the counter.
  illustrationSpec:
    colors: ['#FEFBDE', '#F8EB9A']
    texture: frozen
    dusting: cinnamon
    garnishes: [lemon-wheel]
    effects: [straw]

- id: limonada-de-coco
  name: Limonada de Coco
  aliases: [Coconut Limeade]
  sourceId: traditional
  tags: [Frozen, Limeade, Creamy, Tropical, Regional]
  glass: Hurricane
  servings: 2
  prepMinutes: 5
  ingredients:
    - { name: coconut milk, amount: 270, unit: ml, note: Full-fat }
    - { name: lime juice, amount: 75, unit: ml }
    - { name: sugar, amount: 65, unit: g }
    - { name: ice, amount: 320, unit: g }
    - { name: lime, amount: 2, unit: slice, note: To garnish, isOptional: true }
    - { name: shredded coconut, unit: to_taste, note: To garnish, isOptional: true }
  steps:
    - Blend the coconut milk and sugar by themselves for 20 seconds to smooth out any solid fat.
    - Add the lime juice and ice and blend on high for 40 seconds, until white and foamy with no crunch left.
    - Pour at once and decorate with the shredded coconut and lime slices.
  servingTip: On Colombia's Caribbean coast it arrives with whole fried fish, coconut rice and patacones.
  info: Visitors to Cartagena tend to come home talking about this one. It should be rich at first and sharply sour at the finish. If you use sweetened cream of coconut, take half as much, add water and skip the sugar.
  illustrationSpec:
    colors: ['#FFFFFA', '#EFF5DE']
    texture: frozen
    dusting: coconut
    garnishes: [lime-wheel]
    effects: [straw]

- id: peruvian-frozen-limeade
  name: Peruvian Frozen Limeade
  aliases: [Limonada Frozen]
  sourceId: traditional
  tags: [Frozen, Limeade, Sour, Regional]
  glass: Wine glass
  servings: 3
  prepMinutes: 12
  ingredients:
    - { name: Key lime, amount: 300, unit: g, note: Plus slices to garnish }
    - { name: simple syrup, amount: 165, unit: ml }
    - { name: egg white, amount: 30, unit: ml, note: Pasteurized, isOptional: true }
    - { name: water, amount: 150, unit: ml, note: Cold }
    - { name: ice, amount: 450, unit: g }
  steps:
    - Squeeze the Key limes by hand and stop short of the last drops, which Peruvian cooks consider bitter.
    - Blend the juice with the simple syrup, water and ice for 30 seconds.
    - Add the egg white and blend for 10 seconds more, until the slush turns white and swells.
    - Pour into stemmed glasses, sharing out the foam, and garnish with lime.
  servingTip: Lima's cevicherías serve it by the pitcher at lunch, with toasted corn to nibble.
  info: Menus in Peru list it as "limonada frozen," with the English word. Some places add egg white for a head like a Pisco Sour's; it is not cooked, so use a pasteurized one or leave it out.
  illustrationSpec:
    colors: ['#F6FAE2', '#DFEDAE']
    texture: frozen
    topping: foam
    garnishes: [lime-wheel]
    effects: [straw]

- id: nam-manao-pan
  name: Nam Manao Pan
  aliases: [Thai Lime Slush]
  sourceId: traditional
  tags: [Frozen, Limeade, Sour, Regional, Refreshing]
  glass: Can glass
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: lime juice, amount: 60, unit: ml }
    - { name: rich simple syrup, amount: 52.5, unit: ml }
    - { name: salt, amount: 0.125, unit: tsp }
    - { name: water, amount: 45, unit: ml }
    - { name: ice, amount: 230, unit: g }
    - { name: lime, amount: 1, unit: piece, note: 'Wedge, to garnish', isOptional: true }
  steps:
    - Stir the salt into the lime juice, syrup and water in the blender jar. It should taste too strong in every direction.
    - Add the ice and blend on high for 45 seconds, stopping to push it down, until it is as smooth as sorbet.
    - Heap it above the rim of the glass and add the lime wedge.
  servingTip: Keep it within reach of a fiery som tam, and sip slowly to avoid brain freeze.
  info: Thai fruit shake stalls salt their lime drinks as a matter of course. The first sip can surprise, but by the third an unsalted one would seem bland. "Pan" means blended.
  illustrationSpec:
    colors: ['#F2F9D9', '#D2EA9B']
    texture: frozen
    garnishes: [lime-wedge]
    effects: [straw]

- id: limonada-cerezada
  name: Limonada Cerezada
  sourceId: traditional
  tags: [Frozen, Limeade, Fruity, Regional, Kid-friendly]
  glass: Hurricane
  servings: 2
  prepMinutes: 5
  ingredients:
    - {
        name: maraschino cherries,
        amount: 120,
        unit: g,
        note: 'Half fruit and half syrup, plus more to garnish',
      }
    - { name: lime juice, amount: 90, unit: ml }
    - { name: sugar, amount: 35, unit: g }
    - { name: water, amount: 210, unit: ml, note: Cold }
    - { name: ice, amount: 300, unit: g }
    - { name: lime, amount: 2, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Pull the stems from the cherries and drain their syrup into a blender.
    - Add the lime juice, sugar, water and ice and blend for 30 seconds, until slushy and pink.
    - Drop in the cherries and pulse a few times, so that they stay as red confetti.
    - Pour, and top each glass with a whole cherry and a slice of lime.
  servingTip: Serve it the Colombian way, with a loaded hamburger or a platter of grilled meat and arepas.
  info: Restaurants in Colombia usually offer a whole list of limonadas, and this is the one that children point to. It depends on the candied almond taste of jarred cherries, so fresh ones are no improvement.
  illustrationSpec:
    colors: ['#FC9AA6', '#EE3A58']
    texture: frozen
    garnishes: [cherry, lime-wheel]
    effects: [straw]
