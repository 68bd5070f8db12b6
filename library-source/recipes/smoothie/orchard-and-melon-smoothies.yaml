- id: peach-smoothie
  name: Peach Smoothie
  sourceId: traditional
  tags: [Fruity, Classic, Yogurt, Summer, Kid-friendly]
  glass: Jar
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: peaches, amount: 200, unit: g, note: Frozen slices }
    - { name: yogurt, amount: 90, unit: g }
    - { name: milk, amount: 120, unit: ml }
    - { name: honey, amount: 1, unit: tbsp }
    - { name: vanilla extract, amount: 0.25, unit: tsp }
  steps:
    - Break apart any peach slices that have frozen together, and leave the best one out to soften for the rim.
    - Stir the honey and vanilla into the yogurt, then put it in the blender with the milk and the remaining peaches.
    - Blend for 50 seconds, stopping to push the fruit down if the blades spin in an air pocket.
    - Pour into a jar and add the softened slice.
  servingTip: Take it out to the porch with a warm biscuit on an August morning.
  info: Peach is a quiet flavor that banana would cover, so there is none here. In season, freeze your own slices with the skins on, which fleck the drink with red.
  illustrationSpec:
    colors: ['#FFD9A8', '#FBB67A']
    texture: creamy
    garnishes: [peach]
    effects: [straw]

- id: watermelon-smoothie
  name: Watermelon Smoothie
  sourceId: traditional
  tags: [Fruity, Refreshing, Plant-based, Summer, Kid-friendly]
  glass: Collins
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: watermelon, amount: 280, unit: g, note: 'Seedless, cubed and well chilled' }
    - { name: strawberries, amount: 100, unit: g, note: Frozen }
    - { name: lime juice, amount: 2, unit: tsp }
    - { name: salt, unit: to_taste }
    - {
        name: watermelon,
        amount: 1,
        unit: slice,
        note: 'Small wedge, to garnish',
        isOptional: true,
      }
  steps:
    - Press the watermelon cubes down in the blender with a spoon until they release some juice, then blend for 10 seconds.
    - Add the strawberries, lime juice and a tiny pinch of salt and blend for 30 seconds, until slushy.
    - Pour into a tall glass and perch the watermelon wedge on the rim.
  servingTip: Keep the straw moving, because the pulp floats up and leaves the juice below within minutes.
  info: Watermelon is nearly all water, so any ice or added liquid washes it out. Frozen strawberries do the chilling and thickening instead, and deepen the color as well.
  illustrationSpec:
    colors: ['#FF8A8E', '#F44E60']
    texture: frozen
    garnishes: [watermelon]
    effects: [straw]

- id: orange-cream-smoothie
  name: Orange Cream Smoothie
  aliases: [Orange Julius]
  sourceId: traditional
  tags: [Citrus, Classic, Creamy, Kid-friendly]
  glass: Pint
  servings: 1
  prepMinutes: 245
  ingredients:
    - { name: orange juice, amount: 270, unit: ml }
    - { name: milk, amount: 90, unit: ml }
    - { name: vanilla extract, amount: 1, unit: tsp }
    - { name: milk powder, amount: 2, unit: tbsp }
    - { name: sugar, amount: 1, unit: tbsp }
    - { name: orange, amount: 1, unit: slice, note: 'Wheel, to garnish', isOptional: true }
  steps:
    - Freeze half of the orange juice in cubes, which takes about 4 hours. Keep the other half cold.
    - Whip the milk, milk powder, sugar and vanilla in the blender for 15 seconds.
    - Add the cold juice and the frozen cubes and blend on the highest speed for 45 seconds, until light and very frothy.
    - Pour into a pint glass, foam and all, and add the orange wheel.
  servingTip: For the full food court memory, have it with a soft pretzel or a hot dog.
  info: This home version of the American mall favorite should be airy rather than thick, and the milk powder is what holds the froth. Keep a bag of juice cubes in the freezer and it takes only a couple of minutes.
  illustrationSpec:
    colors: ['#FFDFA4', '#FFBB5C']
    texture: creamy
    topping: foam
    toppingColor: '#FFF1D6'
    garnishes: [orange-wheel]
    effects: [straw]

- id: apple-pie-smoothie
  name: Apple Pie Smoothie
  sourceId: traditional
  tags: [Fruity, Spiced, Fall, Breakfast, Kid-friendly]
  glass: Jar
  servings: 1
  prepMinutes: 20
  ingredients:
    - { name: apple, amount: 170, unit: g, note: 'Peeled, cored and diced' }
    - { name: Greek yogurt, amount: 80, unit: g }
    - { name: ground cinnamon, amount: 0.5, unit: tsp }
    - { name: milk, amount: 90, unit: ml }
    - { name: rolled oats, amount: 2, unit: tbsp }
    - { name: maple syrup, amount: 1, unit: tbsp }
    - { name: ice, amount: 80, unit: g }
    - { name: apple, amount: 1, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Toss the diced apple with the maple syrup and most of the cinnamon, cover, and microwave for 3 minutes, until tender.
    - Stir the oats into the hot juices, spread it all on a plate and cool it in the freezer for 12 minutes.
    - Blend the cooled apple with the milk, yogurt and ice for 45 seconds.
    - Dust with the last of the cinnamon and stand the apple slice on the rim.
  servingTip: Follow the New England pie custom and eat a piece of sharp cheddar with it.
  info: A raw apple blends into foam and tastes nothing like pie, while a few minutes of heat make it smooth and mellow. Pick a variety with some acid, such as Honeycrisp or Pink Lady.
  illustrationSpec:
    colors: ['#F3DFB8', '#E0BC84']
    texture: speckled
    dusting: cinnamon
    garnishes: [apple]
    effects: [straw]

- id: pear-ginger-smoothie
  name: Pear Ginger Smoothie
  sourceId: original
  tags: [Fruity, Spiced, Fall, Fermented]
  glass: Tumbler
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: pear, amount: 200, unit: g, note: 'Ripe, cored and chilled' }
    - { name: ginger, amount: 5, unit: g, note: Peeled }
    - { name: kefir, amount: 120, unit: ml }
    - { name: honey, amount: 2, unit: tsp }
    - { name: ice, amount: 60, unit: g }
  steps:
    - Cut a thin lengthwise slice of pear for the glass. Peel and chop the rest, since much of the grit lies just under the skin.
    - Grate the ginger over the blender to catch its juice, and discard the tuft of fiber left on the grater.
    - Add the kefir, honey, chopped pear and ice and blend for 40 seconds, until ivory and smooth.
    - Pour into a tumbler and lean the pear slice inside the rim.
  servingTip: It goes well with walnut toast on a cold, bright morning.
  info: Pears ripen from the inside out, so press beside the stem and use the fruit as soon as it gives there. Juicy Bartlett and Comice melt in the blender, whereas Bosc stays grainy.
  illustrationSpec:
    colors: ['#F8F4D4', '#E9E2A6']
    texture: creamy
    garnishes: [pear]
    effects: [straw]

- id: apricot-honey-smoothie
  name: Apricot Honey Smoothie
  sourceId: original
  tags: [Fruity, Yogurt, Floral, Summer]
  glass: Tumbler
  servings: 1
  prepMinutes: 20
  ingredients:
    - { name: apricots, amount: 150, unit: g, note: 'Ripe, halved and pitted' }
    - { name: honey, amount: 1, unit: tbsp }
    - { name: yogurt, amount: 100, unit: g }
    - { name: dried apricots, amount: 20, unit: g }
    - { name: hot water, amount: 45, unit: ml }
    - { name: orange flower water, amount: 0.25, unit: tsp, isOptional: true }
    - { name: ice, amount: 80, unit: g }
    - { name: pistachios, amount: 1, unit: tsp, note: 'Chopped, to top', isOptional: true }
  steps:
    - Snip the dried apricots into a cup, add the honey and hot water, and leave for 15 minutes to plump and cool.
    - Blend them, liquid included, with the fresh apricots for 40 seconds, until no chewy bits remain.
    - Add the yogurt, orange flower water and ice and blend for 20 seconds more.
    - Sprinkle the pistachios over the filled glass.
  servingTip: Set it beside a breakfast of sesame bread, white cheese and olives.
  info: Fresh apricots often smell better than they taste, and a few dried ones make up the difference. Never blend the kernels inside the pits, which are toxic.
  illustrationSpec:
    colors: ['#FFCB84', '#F8A552']
    texture: creamy
    dusting: pistachio
    effects: [straw]

- id: plum-cardamom-smoothie
  name: Plum Cardamom Smoothie
  sourceId: original
  tags: [Fruity, Spiced, Yogurt, Make ahead]
  glass: Tumbler
  servings: 2
  prepMinutes: 70
  ingredients:
    - { name: plums, amount: 400, unit: g, note: 'Dark-skinned, halved and pitted' }
    - { name: ground cardamom, amount: 0.25, unit: tsp }
    - { name: yogurt, amount: 240, unit: g }
    - { name: brown sugar, amount: 3, unit: tbsp }
    - { name: milk, amount: 60, unit: ml }
    - { name: ice, amount: 120, unit: g }
    - { name: almonds, amount: 2, unit: tsp, note: 'Sliced, to top', isOptional: true }
  steps:
    - Lay the plums cut side up in a baking dish and sprinkle them with the brown sugar and cardamom.
    - Roast at 200°C (400°F) for 15 minutes, until they slump and the juice runs crimson.
    - Chill for 40 minutes, then scrape the fruit and every drop of syrup into the blender.
    - Add the yogurt, milk and ice, blend for 45 seconds, and serve topped with the almonds.
  servingTip: Make it for a September afternoon break, with a Swedish cardamom bun.
  info: Roasting rescues hard or mealy plums and draws the color out of their skins. It also makes them noticeably more tart, so do not cut back on the sugar until you have tasted the result.
  illustrationSpec:
    colors: ['#DE7F9E', '#B84672']
    texture: speckled
    dusting: nuts
    effects: [straw]

- id: fig-and-tahini-smoothie
  name: Fig and Tahini Smoothie
  sourceId: original
  tags: [Fruity, Nutty, Plant-based, Fall]
  glass: Highball
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: figs, amount: 130, unit: g, note: Fresh and very soft }
    - { name: tahini, amount: 1, unit: tbsp }
    - { name: oat milk, amount: 150, unit: ml, note: Cold }
    - { name: banana, amount: 70, unit: g, note: Sliced and frozen }
    - { name: lemon juice, amount: 1, unit: tsp }
    - { name: date syrup, amount: 1, unit: tsp, note: To drizzle, isOptional: true }
    - { name: sesame seeds, amount: 0.5, unit: tsp, note: 'Toasted, to top', isOptional: true }
  steps:
    - Trim the hard stems from the figs and tear them open, skins and all.
    - Stir the tahini right to the bottom of its jar before measuring, so that you get paste and not just oil.
    - Blend the figs and tahini with the oat milk, lemon juice and banana for 45 seconds. The tiny seeds will stay crunchy.
    - Run the date syrup around the inside of the glass, pour, and sprinkle with sesame seeds.
  servingTip: A small, strong black coffee on the side balances its richness.
  info: Split, weeping figs that are too far gone for a cheese board are exactly right here. The slight bitterness of sesame keeps their honeyed sweetness in check.
  illustrationSpec:
    colors: ['#F0D5C8', '#E0AEA6']
    texture: speckled
    dusting: seeds
    drizzle: brown-sugar
    effects: [straw]

- id: honeydew-mint-smoothie
  name: Honeydew Mint Smoothie
  sourceId: traditional
  tags: [Fruity, Herbal, Refreshing, Summer]
  glass: Collins
  servings: 1
  prepMinutes: 50
  ingredients:
    - { name: honeydew, amount: 300, unit: g, note: Cubed }
    - { name: mint, amount: 3, unit: g, note: 'Leaves, plus a sprig to garnish' }
    - { name: Greek yogurt, amount: 50, unit: g }
    - { name: lime juice, amount: 15, unit: ml }
    - { name: honey, amount: 1, unit: tsp, isOptional: true }
  steps:
    - Spread half of the honeydew on a tray and freeze it for 45 minutes, until icy at the edges.
    - Liquefy the unfrozen half with the lime juice and mint leaves for 20 seconds.
    - Add the icy cubes and the yogurt and blend for 25 seconds, then taste and add the honey if the melon was bland.
    - Serve tall, with the mint sprig standing in the froth.
  servingTip: It is light enough to drink with lunch, and especially good with prosciutto or feta.
  info: Honeydew gets no sweeter after picking, so the choice at the store decides the drink. Look for a creamy yellow rind that feels waxy or slightly tacky, and pass over any that is greenish white.
  illustrationSpec:
    colors: ['#E0F4C4', '#B6E08E']
    texture: speckled
    garnishes: [mint]
    effects: [straw]

- id: cantaloupe-smoothie
  name: Cantaloupe Smoothie
  sourceId: traditional
  tags: [Fruity, Yogurt, Summer, Kid-friendly]
  glass: Can glass
  servings: 1
  prepMinutes: 7
  ingredients:
    - { name: cantaloupe, amount: 250, unit: g, note: 'Chilled, weighed without the rind' }
    - { name: Greek yogurt, amount: 90, unit: g }
    - { name: honey, amount: 2, unit: tsp }
    - { name: lemon juice, amount: 1, unit: tsp }
    - { name: ground ginger, amount: 0.125, unit: tsp }
    - { name: ice, amount: 50, unit: g }
  steps:
    - Scrub the cantaloupe before cutting it, as the netted rind holds bacteria that a knife can carry inside.
    - Cube the deep orange flesh, leaving behind anything green, and keep a sliver for the glass.
    - Blend the cubes with the yogurt, honey, lemon juice, ginger and ice for just 25 seconds, since longer only thins it.
    - Pour and hook the sliver of melon over the rim.
  servingTip: Have it on a morning that is too hot for a proper breakfast.
  info: A cantaloupe that smells sweet through its skin will make a fragrant, sherbet-like drink. The pinch of ground ginger is an old British habit with melon, and it lifts the flavor without announcing itself.
  illustrationSpec:
    colors: ['#FFD3A3', '#FCAE6E']
    texture: creamy
    garnishes: [melon]
    effects: [straw]

- id: persimmon-smoothie
  name: Persimmon Smoothie
  sourceId: traditional
  tags: [Fruity, Creamy, Fall, Winter]
  glass: Highball
  servings: 1
  prepMinutes: 15
  ingredients:
    - { name: persimmon, amount: 200, unit: g, note: 'Jelly-soft, frozen whole' }
    - { name: milk, amount: 120, unit: ml }
    - { name: yogurt, amount: 50, unit: g }
    - { name: ground cinnamon, unit: to_taste, note: For dusting, isOptional: true }
    - { name: pine nuts, amount: 1, unit: tsp, note: To garnish, isOptional: true }
  steps:
    - Hold the frozen persimmon under running water and rub off the skin with your thumbs.
    - Let it soften for 10 minutes, then quarter it and remove the leafy cap, the white core and any seeds.
    - Blend the quarters with the milk and yogurt for 30 seconds, until it looks like orange soft serve.
    - Spoon into a glass, dust with cinnamon and dot with the pine nuts.
  servingTip: Serve it promptly with a wide straw, because persimmon and milk set into a custard on standing.
  info: Korean cafés make a drink like this from hongsi, persimmons ripened until they feel like water balloons and then frozen. An acorn-shaped Hachiya that is even slightly firm will dry out your mouth, so wait for it, then freeze it overnight.
  illustrationSpec:
    colors: ['#FFAE5C', '#F5822A']
    texture: frozen
    dusting: cinnamon
    effects: [straw]

- id: pink-grapefruit-smoothie
  name: Pink Grapefruit Smoothie
  sourceId: original
  tags: [Citrus, Refreshing, Bitter, Winter]
  glass: Highball
  servings: 1
  prepMinutes: 10
  ingredients:
    - { name: grapefruit, amount: 200, unit: g, note: 'Pink or red, peeled weight' }
    - { name: strawberries, amount: 80, unit: g, note: Frozen }
    - { name: pineapple, amount: 70, unit: g, note: Frozen chunks }
    - { name: honey, amount: 2, unit: tsp }
    - { name: salt, unit: to_taste }
    - { name: grapefruit, amount: 1, unit: piece, note: 'Wedge, to garnish', isOptional: true }
  steps:
    - Working over the blender, cut the grapefruit segments out of their membranes, then squeeze the membranes dry and discard them.
    - Add the honey and a small pinch of salt and pulse until the segments are juice.
    - Add the strawberries and pineapple and blend for 45 seconds, to a loose pink frost.
    - Serve with the grapefruit wedge on the glass.
  servingTip: It cuts cleanly through a plate of bacon and eggs.
  info: Most of the bitterness is in the pith and membranes, and salt quiets what is left. Grapefruit interacts with many medicines, including some statins, so check the label of any that you take.
  illustrationSpec:
    colors: ['#FFA896', '#F8746C']
    texture: frozen
    garnishes: [grapefruit-wedge]
    effects: [straw]

- id: nectarine-basil-smoothie
  name: Nectarine Basil Smoothie
  sourceId: original
  tags: [Fruity, Herbal, Summer, Brunch]
  glass: Wine glass
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: nectarines, amount: 200, unit: g, note: 'Ripe, pitted and chilled' }
    - { name: basil, amount: 2, unit: g, note: 'Leaves, plus a sprig to garnish' }
    - { name: buttermilk, amount: 90, unit: ml }
    - { name: honey, amount: 1, unit: tbsp }
    - { name: ice, amount: 70, unit: g }
  steps:
    - Slice the nectarines without peeling them and put a slice aside.
    - Blend the rest with the buttermilk, honey and ice for 45 seconds, until the skin is reduced to red freckles.
    - Tear in the basil leaves and pulse three or four times. Any more and the green will muddy the color.
    - Pour into a wine glass and add the nectarine slice and basil sprig.
  servingTip: Offer it at an outdoor brunch with ricotta toast and sliced tomatoes.
  info: Basil has a note of clove and anise that flatters stone fruit, and buttermilk keeps the drink thin and tangy. Yellow nectarines have the acidity for it; white ones taste only sweet once they are cold.
  illustrationSpec:
    colors: ['#FFD596', '#F9AC70']
    texture: speckled
    garnishes: [peach, basil]
